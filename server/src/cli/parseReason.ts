import { InvalidArgumentError } from "commander";
import { createTextSchema } from "../domain/fields.ts";

const MAX_REASON_LENGTH = 500;

export function parseReason(text: string): string {
  const result = createTextSchema(MAX_REASON_LENGTH).safeParse(text);
  if (result.success) return result.data;
  throw new InvalidArgumentError(`Expected a reason of 1 to ${MAX_REASON_LENGTH} characters.`);
}
