import { emailSchema } from "../features/identity/signIn/schemas.ts";
import { createParser } from "./createParser.ts";

export const parseEmail = createParser(emailSchema, "a mail address");
