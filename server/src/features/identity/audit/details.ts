import { z } from "zod";

const optionalAmountSchema = z.int().nullable();

export const feeDetailsSchema = z.object({ amountKRW: optionalAmountSchema, paymentDay: z.int() });

export const listingChangeDetailsSchema = z.object({
  field: z.enum(["name", "address"]),
  newName: z.string().nullable(),
  reason: z.string().nullable(),
});

/** An invoice item also has a kind and a label, and a new total has the previous one. */
export const ledgerDetailsSchema = z.object({
  month: z.string(),
  amountKRW: optionalAmountSchema,
  previousKRW: optionalAmountSchema.optional(),
  kind: z.string().optional(),
  label: z.string().nullish(),
});

export const LEDGER_DETAILS_SCHEMAS = {
  feeItemsChanged: ledgerDetailsSchema,
  invoiceItemAdded: ledgerDetailsSchema,
  invoiceItemRemoved: ledgerDetailsSchema,
  invoiceRepriced: ledgerDetailsSchema,
  invoiceSettled: ledgerDetailsSchema,
  paymentRecorded: ledgerDetailsSchema,
  paymentReversed: ledgerDetailsSchema,
  refundRecorded: ledgerDetailsSchema,
  refundReversed: ledgerDetailsSchema,
};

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
  billingSettingsChanged: z.object({ fieldNames: z.array(z.string()) }),
  ...LEDGER_DETAILS_SCHEMAS,
};
