import { z } from "zod";
import { childGradeSchema } from "../../../domain/enums.ts";
import { createTextSchema, idSchema, phoneSchema } from "../../../domain/fields.ts";

const childDetailsSchema = z.object({
  name: createTextSchema(40),
  grade: childGradeSchema,
  phone: phoneSchema.nullable().optional(),
});

export const childChangesSchema = childDetailsSchema.partial();
export type ChildChanges = z.output<typeof childChangesSchema>;

/** The app generates `id`, so that offline edits can refer to a child that is not stored yet. */
export const newChildSchema = childDetailsSchema.extend({ id: idSchema });
export type NewChild = z.output<typeof newChildSchema>;
