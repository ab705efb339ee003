import { createTextSchema } from "../domain/fields.ts";
import { createParser } from "./createParser.ts";

const MAX_REASON_LENGTH = 500;

export const parseReason = createParser(
  createTextSchema(MAX_REASON_LENGTH),
  `a reason of 1 to ${MAX_REASON_LENGTH} characters`,
);
