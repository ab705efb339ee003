import { z } from "zod";
import {
  amountSchema,
  createTextSchema,
  hasUniqueItems,
  idSchema,
} from "../../../domain/fields.ts";

const MAX_COMPARED_ACADEMIES = 4;
const MAX_MONTHLY_HOURS = 31 * 24;

const hoursSchema = z.number().positive().max(MAX_MONTHLY_HOURS).nullable();

const comparisonEntrySchema = z.object({
  academyId: idSchema,
  courseId: idSchema.nullable().describe("Null selects the representative course."),
  hours: hoursSchema.describe("The assumed hours a month."),
  coveredHours: hoursSchema.describe(
    "The hours that a quoted fee, or a listed fee without hours, covers.",
  ),
  quotedFeeKRW: amountSchema
    .positive()
    .nullable()
    .default(null)
    .describe("The monthly fee that the academy quoted to the user. It replaces the listed fee."),
  addedExtras: z.array(z.object({ label: createTextSchema(30), amountKRW: amountSchema })).max(10),
});

export const comparisonSchema = z.object({
  entries: z
    .array(comparisonEntrySchema)
    .max(MAX_COMPARED_ACADEMIES)
    .refine(
      (entries) => hasUniqueItems(entries.map((entry) => entry.academyId)),
      "academyId must not repeat",
    ),
});
export type Comparison = z.output<typeof comparisonSchema>;
