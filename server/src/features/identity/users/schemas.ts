import { createTextSchema } from "../../../domain/fields.ts";

export const displayNameSchema = createTextSchema(40);
