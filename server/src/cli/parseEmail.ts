import { InvalidArgumentError } from "commander";
import { emailSchema } from "../features/identity/signIn/schemas.ts";

export function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError("Expected a mail address.");
  return result.data;
}
