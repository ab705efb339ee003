import { z } from "zod";

const optionalAmountSchema = z.int().nullable();
const invoiceStatusSchema = z.enum(["unpaid", "paid", "waived"]);

export const feeDetailsSchema = z.object({ amountKRW: optionalAmountSchema, paymentDay: z.int() });

/**
 * The `details` that the change record reads, by action. They also type each recorded event. A
 * schema must keep accepting the events that a release has stored.
 */
export const DETAILS_SCHEMAS = {
  tuitionChanged: z.object({
    amountChanges: z.array(
      z.object({ label: z.string(), oldKRW: optionalAmountSchema, newKRW: optionalAmountSchema }),
    ),
  }),
  rosterEntryAdded: feeDetailsSchema,
  rosterEntryDeleted: feeDetailsSchema,
  rosterStatusChanged: z.object({
    status: z.enum(["active", "paused", "withdrawn"]),
    fromDate: z.string(),
  }),
  feeChanged: feeDetailsSchema.extend({ previous: feeDetailsSchema }),
  invoiceStatusChanged: z.object({
    month: z.string(),
    amountKRW: optionalAmountSchema,
    previousStatus: invoiceStatusSchema,
    status: invoiceStatusSchema,
  }),
};
