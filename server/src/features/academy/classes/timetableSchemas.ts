import { z } from "zod";
import {
  academyParamsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from "../../../domain/fields.ts";

export const classParamsSchema = academyParamsSchema.extend({ classId: idSchema });

const classSlotSchema = z
  .object({
    weekday: z.int().min(0).max(6).describe("0 is Sunday."),
    start: timeSchema,
    end: timeSchema,
  })
  .refine(({ start, end }) => start < end, { path: ["end"] });
export type ClassSlot = z.output<typeof classSlotSchema>;

function hasNoOverlap(slots: ClassSlot[]): boolean {
  return slots.every((slot, index) =>
    slots
      .slice(0, index)
      .every(
        ({ weekday, start, end }) =>
          weekday !== slot.weekday || end <= slot.start || slot.end <= start,
      ),
  );
}

export const classBodySchema = z.object({
  name: createTextSchema(40),
  slots: z.array(classSlotSchema).min(1).max(49).refine(hasNoOverlap),
  fromDate: dateSchema
    .nullable()
    .optional()
    .describe("The first day of the slots. Without it, or if it is past, they apply from now."),
});
export type ClassEdit = z.output<typeof classBodySchema> & { id: string };
