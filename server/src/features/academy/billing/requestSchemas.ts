import { z } from "zod";
import {
  academyParamsSchema,
  amountSchema,
  createTextSchema,
  dateSchema,
  hasUniqueItems,
  idSchema,
  monthSchema,
} from "../../../domain/fields.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { paymentKindSchema, paymentMethodSchema } from "./schemas.ts";

export const itemLabelSchema = createTextSchema(30);

export const positiveAmountSchema = amountSchema.min(1);

const idListSchema = z.array(idSchema).min(1).max(MAX_ROSTER_SIZE).refine(hasUniqueItems);

const expectedBalanceSchema = z
  .int()
  .nullable()
  .describe("The balanceKRW that the member saw. The request is refused when it has changed.");

export const invoiceParamsSchema = academyParamsSchema.extend({ invoiceId: idSchema });

const newPaymentSchema = z
  .object({
    invoiceId: idSchema,
    expectedBalanceKRW: expectedBalanceSchema,
    kind: paymentKindSchema,
    amountKRW: positiveAmountSchema.nullable().describe("Null settles an unknown tuition."),
    paidOn: dateSchema.optional().describe("The default is today."),
    method: paymentMethodSchema.nullable(),
  })
  .meta({ id: "NewPayment" });
export type NewPayment = z.output<typeof newPaymentSchema>;

export const newPaymentsSchema = z.object({
  payments: z
    .array(newPaymentSchema)
    .min(1)
    .max(MAX_ROSTER_SIZE)
    .refine((payments) => hasUniqueItems(payments.map(({ invoiceId }) => invoiceId))),
});

export const paymentIdsSchema = z.object({ paymentIds: idListSchema });

export const newChargeSchema = z.object({
  rosterEntryIds: idListSchema,
  kind: z.enum(["charge", "arrears"]),
  month: monthSchema.describe("The current month or an earlier one."),
  label: itemLabelSchema,
  amountKRW: positiveAmountSchema,
});
export type NewCharge = z.output<typeof newChargeSchema>;

export const newWaiverSchema = z.object({
  expectedBalanceKRW: expectedBalanceSchema,
  label: itemLabelSchema.nullable(),
  amountKRW: positiveAmountSchema.nullable().describe("Null waives an unknown tuition."),
});
export type NewWaiver = z.output<typeof newWaiverSchema>;

export const prorationAcceptanceSchema = z.object({
  reductionKRW: z.int().describe("The amount of the offer that the member saw."),
});
