import { InvalidArgumentError } from "commander";
import { idSchema } from "../domain/fields.ts";

export function parseId(text: string): string {
  const result = idSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError("Expected a UUID.");
  return result.data;
}
