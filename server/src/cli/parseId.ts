import { idSchema } from "../domain/fields.ts";
import { createParser } from "./createParser.ts";

export const parseId = createParser(idSchema, "a UUID");
