import { z } from "zod";

export const appVersionSchema = z
  .string()
  .regex(/^\d+\.\d+\.\d+$/, "must be three numbers, such as 1.2.0");

const numericCollator = new Intl.Collator("en", { numeric: true });

export function isOlderVersion(version: string, otherVersion: string): boolean {
  return numericCollator.compare(version, otherVersion) < 0;
}
