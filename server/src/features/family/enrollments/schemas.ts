import { z } from "zod";
import { subjectSchema } from "../../../domain/enums.ts";
import {
  amountSchema,
  childParamsSchema,
  createTextSchema,
  dateSchema,
  feeOrZeroSchema,
  idSchema,
  monthSchema,
  timeSchema,
} from "../../../domain/fields.ts";

const MAX_ITEM_COUNT = 20;

const feeItemShape = {
  label: createTextSchema(40),
  amountKRW: amountSchema,
  isDiscount: z.boolean(),
};

function hasPlausibleAmount(item: { amountKRW: number; isDiscount: boolean }): boolean {
  return item.isDiscount || feeOrZeroSchema.safeParse(item.amountKRW).success;
}

const feeItemSchema = z
  .strictObject(feeItemShape)
  .refine(hasPlausibleAmount, { path: ["amountKRW"] })
  .meta({ id: "FeeItem" });
export type FeeItem = z.output<typeof feeItemSchema>;

const feeItemsSchema = z.array(feeItemSchema).max(MAX_ITEM_COUNT).describe("Charged every month.");

export const oneTimeCostSchema = z
  .strictObject({ id: idSchema, month: monthSchema, ...feeItemShape })
  .refine(hasPlausibleAmount, { path: ["amountKRW"] })
  .meta({ id: "OneTimeCost" });
export type OneTimeCost = z.output<typeof oneTimeCostSchema>;

const oneTimeCostsSchema = z.array(oneTimeCostSchema).max(MAX_ITEM_COUNT);

const feeChangeSchema = z
  .object({ month: monthSchema, items: feeItemsSchema })
  .meta({ id: "FeeChange" });
export type FeeChange = z.output<typeof feeChangeSchema>;

export const feeChangeBodySchema = z.object({
  items: feeItemsSchema,
  previousMonth: monthSchema.optional().describe("The month of the change that this one replaces."),
  expectedFeeKRW: z
    .int()
    .optional()
    .describe("The monthly fee that the user was editing. Rejected when the stored fee differs."),
  oneTimeCosts: oneTimeCostsSchema.optional().describe("Replaces the month's one-time costs."),
});
export type FeeChangeBody = z.output<typeof feeChangeBodySchema>;

const weeklySlotSchema = z
  .object({
    weekday: z.int().min(0).max(6).describe("0 is Sunday."),
    start: timeSchema,
    end: timeSchema,
  })
  .refine(({ start, end }) => start < end, { path: ["end"] })
  .meta({ id: "EnrollmentSlot" });
export type EnrollmentSlot = z.output<typeof weeklySlotSchema>;

const scheduleSchema = z
  .object({ fromDate: dateSchema, slots: z.array(weeklySlotSchema).max(49) })
  .meta({ id: "EnrollmentSchedule" });
export type EnrollmentSchedule = z.output<typeof scheduleSchema>;

const requiredDetailsSchema = z.object({
  academyId: idSchema.nullable(),
  label: createTextSchema(100),
  subject: subjectSchema,
  startMonth: monthSchema,
  endMonth: monthSchema.nullable(),
});

const optionalDetailsSchema = z.object({
  courseId: idSchema.nullable(),
  courseName: createTextSchema(300).nullable(),
  escortNote: createTextSchema(40).nullable().describe("Who takes the child."),
  paymentDay: z.int().min(1).max(31).nullable(),
  isAutoPaid: z.boolean().describe("The server marks each month as paid on its paymentDay."),
});

const editableFieldsSchema = requiredDetailsSchema.extend({
  ...optionalDetailsSchema.partial().shape,
  schedule: scheduleSchema.optional().describe("Replaces the weekly times from its fromDate on."),
});

export const enrollmentChangesSchema = editableFieldsSchema.partial();
export type EnrollmentChanges = z.output<typeof enrollmentChangesSchema>;

export const newEnrollmentSchema = editableFieldsSchema.extend({
  id: idSchema,
  items: feeItemsSchema,
  oneTimeCosts: oneTimeCostsSchema.optional(),
});
export type NewEnrollment = z.output<typeof newEnrollmentSchema>;

export const storedEnrollmentSchema = requiredDetailsSchema.extend({
  ...optionalDetailsSchema.shape,
  id: idSchema,
  childId: idSchema,
  items: feeItemsSchema,
  feeChanges: z.array(feeChangeSchema).describe("In month order, each after startMonth."),
  oneTimeCosts: z.array(oneTimeCostSchema),
  schedules: z.array(scheduleSchema).describe("In date order. The first also covers earlier days."),
});
export type StoredEnrollment = z.output<typeof storedEnrollmentSchema>;

export const enrollmentParamsSchema = childParamsSchema.extend({ enrollmentId: idSchema });
export type EnrollmentKey = z.output<typeof enrollmentParamsSchema>;

export const enrollmentMonthParamsSchema = enrollmentParamsSchema.extend({ month: monthSchema });
export type EnrollmentMonthKey = z.output<typeof enrollmentMonthParamsSchema>;
