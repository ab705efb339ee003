import { z } from "zod";
import { dateSchema, monthSchema } from "../../../domain/fields.ts";
import { refundShareSchema } from "../../../domain/refund.ts";

const linkedInvoiceSchema = z
  .object({
    id: z.uuid(),
    childId: z.uuid(),
    academyId: z.uuid(),
    academyName: z.string(),
    month: monthSchema,
    dueOn: dateSchema,
    amountKRW: z.int().nullable().describe("Null when the academy has entered no amount."),
    balanceKRW: z
      .int()
      .nullable()
      .describe("0 once settled. Null while an unknown amount is owed."),
    hasOneTimeItems: z.boolean().describe("Such as a textbook, a waiver or a proration."),
  })
  .meta({ id: "LinkedInvoice" });
export type LinkedInvoice = z.output<typeof linkedInvoiceSchema>;

const uninvoicedMonthSchema = z
  .object({
    childId: z.uuid(),
    academyId: z.uuid(),
    month: monthSchema,
    dueOn: dateSchema
      .nullable()
      .describe("Of the coming invoice. Null when a paused or withdrawn student gets none."),
  })
  .meta({ id: "UninvoicedMonth" });
export type UninvoicedMonth = z.output<typeof uninvoicedMonthSchema>;

const refundEstimateSchema = z
  .object({
    enrollmentId: z.uuid(),
    invoiceId: z
      .uuid()
      .nullable()
      .describe("An invoice's estimate replaces the others on its dates."),
    month: monthSchema,
    periodKind: z.enum(["calendarMonth", "paymentDay"]),
    startDate: dateSchema,
    endDate: dateSchema,
    amountKRW: z.int(),
    laterKRW: z
      .int()
      .describe("The fee for the rest of a period of over a month, which each step includes."),
    balanceKRW: z.int().describe("The unpaid part of the invoice, which each step deducts."),
    sessionDates: z.array(dateSchema).describe("Empty when the estimate counts calendar days."),
    steps: z
      .array(
        z.object({
          firstDate: dateSchema,
          lastDate: dateSchema,
          share: refundShareSchema,
          refundKRW: z.int().describe("Negative when the family would still owe."),
        }),
      )
      .describe("The refund for each range of notice dates, in date order. Empty once settled."),
  })
  .meta({ id: "RefundEstimate" });
export type RefundEstimate = z.output<typeof refundEstimateSchema>;

export const refundEstimateListSchema = z
  .object({ items: z.array(refundEstimateSchema) })
  .meta({ id: "RefundEstimateList" });

export const familyTuitionSchema = z
  .object({
    invoices: z
      .array(linkedInvoiceSchema)
      .describe("Unpaid, or from last month on. Each replaces its enrollments' due amount."),
    uninvoicedMonths: z.array(uninvoicedMonthSchema).describe("From last month to the next."),
  })
  .meta({ id: "FamilyTuition" });
export type FamilyTuition = z.output<typeof familyTuitionSchema>;
