import { z } from "zod";

const optionalAmountSchema = z.int().nullable();
const invoiceStatusSchema = z.enum(["unpaid", "paid", "waived"]);

export const feeDetailsSchema = z.object({ amountKRW: optionalAmountSchema, paymentDay: z.int() });

export const listingChangeDetailsSchema = z.object({
  field: z.enum(["name", "address"]),
  newName: z.string().nullable(),
  reason: z.string().nullable(),
});

/**
 * The `details` that the change record reads, by action. They also type each recorded event. A
 * schema must keep accepting the events that a release has stored.
 */
export const DETAILS_SCHEMAS = {
  listingChangeApproved: listingChangeDetailsSchema,
  listingChangeDeclined: listingChangeDetailsSchema,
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
