import { z } from "zod";
import { dateSchema, feeOrZeroSchema, monthSchema } from "../../../domain/fields.ts";
import { refundBasisSchema, refundShareSchema } from "../../../domain/refund.ts";
import { itemLabelSchema, positiveAmountSchema } from "./requestSchemas.ts";

const MAX_FEE_ITEM_COUNT = 10;

const feeItemSchema = z
  .discriminatedUnion("kind", [
    z.object({
      kind: z.enum(["extra", "discount"]),
      label: itemLabelSchema,
      amountKRW: positiveAmountSchema,
    }),
    z.object({
      kind: z.literal("percentDiscount"),
      label: itemLabelSchema,
      percent: z.int().min(1).max(100),
    }),
  ])
  .meta({ id: "StudentFeeItem" });

const feeSchema = z.object({
  tuitionKRW: feeOrZeroSchema.nullable(),
  items: z.array(feeItemSchema).max(MAX_FEE_ITEM_COUNT),
});
export type Fee = z.output<typeof feeSchema>;

export const feeChangeSchema = feeSchema
  .extend({ fromMonth: monthSchema })
  .meta({ id: "StudentFee" });
export type FeeChange = z.output<typeof feeChangeSchema>;

export const feeChangeBodySchema = z.object({
  ...feeChangeSchema.shape,
  expectedFees: z
    .array(feeChangeSchema)
    .optional()
    .describe("The result of listStudentFees that the edit started from."),
});
export type FeeChangeBody = z.output<typeof feeChangeBodySchema>;

export const studentFeesSchema = z.object({
  fees: z.array(feeChangeSchema).describe("The current month's fee, then each later change."),
});

export const feePreviewSchema = z
  .object({
    changedInvoices: z.array(
      z.object({
        month: monthSchema,
        previousKRW: z.int().nullable(),
        amountKRW: z.int().nullable(),
      }),
    ),
    keptMonths: z
      .array(monthSchema)
      .describe("Adjusted invoices, which a fee change leaves alone."),
  })
  .meta({ id: "StudentFeePreview" });

const creditWorkingSchema = z
  .object({
    lastDate: dateSchema.describe("The student's last active day."),
    basis: refundBasisSchema,
    elapsedCount: z.int(),
    totalCount: z.int(),
    share: refundShareSchema,
    feeKRW: z.int().describe("The running month's fee, without one-time charges and arrears."),
    laterKRW: z
      .int()
      .describe("The fee for the rest of a period of over a month, credited in full."),
    resumedKRW: z.int().describe("The fee for the rest of the period after a pause ends."),
    creditKRW: z.int(),
  })
  .meta({ id: "CreditWorking" });
export type CreditWorking = z.output<typeof creditWorkingSchema>;

const settledInvoiceSchema = z
  .object({
    month: monthSchema,
    action: z.enum(["void", "credit", "bill"]),
    working: creditWorkingSchema.nullable(),
    previousKRW: z.int().nullable(),
    amountKRW: z.int().nullable(),
    paidKRW: z.int().describe("Received less refunded."),
  })
  .meta({ id: "SettledInvoice" });
export type SettledInvoice = z.output<typeof settledInvoiceSchema>;

export const settlementSchema = z
  .object({
    invoices: z.array(settledInvoiceSchema).describe("Those that the change affects."),
    refundKRW: z.int().describe("Over all of the student's invoices, as is owedKRW."),
    owedKRW: z.int(),
    hasUnknownAmount: z.boolean(),
    refundDueOn: dateSchema,
  })
  .meta({ id: "Settlement" });
export type Settlement = z.output<typeof settlementSchema>;
