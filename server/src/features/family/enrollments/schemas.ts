import { z } from "zod";
import { subjectSchema } from "../../../domain/enums.ts";
import {
  amountSchema,
  childParamsSchema,
  createTextSchema,
  feeOrZeroSchema,
  idSchema,
  monthSchema,
} from "../../../domain/fields.ts";

const feeItemSchema = z
  .object({
    label: createTextSchema(40),
    amountKRW: amountSchema,
    recurrence: z.enum(["monthly", "oneTime"]),
    isDiscount: z.boolean(),
  })
  .strict()
  .refine(
    ({ amountKRW, isDiscount }) => isDiscount || feeOrZeroSchema.safeParse(amountKRW).success,
    {
      path: ["amountKRW"],
    },
  )
  .meta({ id: "FeeItem" });
export type FeeItem = z.output<typeof feeItemSchema>;

export const feeItemsSchema = z.array(feeItemSchema).min(1).max(20);

export const feeChangeSchema = z
  .object({ month: monthSchema, items: feeItemsSchema })
  .meta({ id: "FeeChange" });
export type FeeChange = z.output<typeof feeChangeSchema>;

const enrollmentDetailsSchema = z.object({
  academyId: idSchema.nullable(),
  label: createTextSchema(100),
  subject: subjectSchema,
  startMonth: monthSchema,
  endMonth: monthSchema.nullable(),
});
export type EnrollmentDetails = z.output<typeof enrollmentDetailsSchema>;

export const enrollmentChangesSchema = enrollmentDetailsSchema.partial();
export type EnrollmentChanges = z.output<typeof enrollmentChangesSchema>;

export const newEnrollmentSchema = enrollmentDetailsSchema.extend({
  id: idSchema,
  items: feeItemsSchema,
});
export type NewEnrollment = z.output<typeof newEnrollmentSchema>;

export const enrollmentParamsSchema = childParamsSchema.extend({ enrollmentId: idSchema });
export type EnrollmentKey = z.output<typeof enrollmentParamsSchema>;

export const feeChangeParamsSchema = enrollmentParamsSchema.extend({ month: monthSchema });
