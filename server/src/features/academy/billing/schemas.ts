import { z } from "zod";
import { subjectSchema } from "../../../domain/enums.ts";
import {
  createTextSchema,
  dateSchema,
  instantSchema,
  monthSchema,
} from "../../../domain/fields.ts";
import { refundBasisSchema } from "../../../domain/refund.ts";

export const invoiceSchema = z
  .object({
    id: z.uuid(),
    month: monthSchema,
    dueOn: dateSchema,
    amountKRW: z
      .int()
      .nullable()
      .describe("The sum of the items. Null when the tuition is unknown."),
    receivedKRW: z.int(),
    refundedKRW: z.int(),
    balanceKRW: z
      .int()
      .nullable()
      .describe("Negative when a refund is due. Null while an unknown amount is owed."),
    status: z.enum(["unpaid", "paid", "waived", "void", "refundDue"]).meta({ id: "InvoiceStatus" }),
  })
  .meta({ id: "Invoice" });
export type Invoice = z.output<typeof invoiceSchema>;

export const invoiceLineSchema = z
  .object({
    kind: z
      .enum([
        "tuition",
        "extra",
        "discount",
        "charge",
        "arrears",
        "proration",
        "waiver",
        "credit",
        "void",
      ])
      .meta({ id: "InvoiceItemKind" }),
    label: z.string().nullable(),
    amountKRW: z.int().nullable().describe("Negative for a reduction. Null when unknown."),
  })
  .meta({ id: "InvoiceLine" });
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

export const paymentKindSchema = z.enum(["payment", "refund"]).meta({ id: "PaymentKind" });

export const paymentMethodSchema = z
  .enum(["card", "transfer", "cash", "other"])
  .meta({ id: "PaymentMethod" });

const receiptSchema = z
  .object({
    number: z.int(),
    academyName: z.string(),
    registrationNumber: z.string().nullable(),
    subjects: z.array(subjectSchema),
    issuerName: z.string().nullable(),
    studentName: z.string(),
    birthDate: dateSchema.nullable(),
    items: z.array(invoiceLineSchema),
  })
  .meta({ id: "Receipt", description: "The values at the time of the payment." });

const paymentSchema = z
  .object({
    id: z.uuid(),
    kind: paymentKindSchema,
    amountKRW: z.int().nullable(),
    paidOn: dateSchema,
    method: paymentMethodSchema.nullable(),
    recorderName: z.string().nullable().describe("Always null for a family."),
    isReversed: z.boolean(),
    receipt: receiptSchema.nullable(),
  })
  .meta({ id: "Payment" });
export type Payment = z.output<typeof paymentSchema>;

const bankAccountSchema = z
  .object({
    bankName: createTextSchema(20),
    accountNumber: z
      .string()
      .regex(/^\d[\d-]{5,22}\d$/)
      .meta({ id: "BankAccountNumber" }),
    holderName: createTextSchema(30),
  })
  .meta({ id: "BankAccount" });
export type BankAccount = z.output<typeof bankAccountSchema>;

export const billingSettingsSchema = z
  .object({
    periodKind: z
      .enum(["calendarMonth", "paymentDay"])
      .describe(
        "Applies to later invoices, and in the account's first month to the issued ones too.",
      ),
    bankAccount: bankAccountSchema.nullable(),
    isAutoReminderEnabled: z.boolean(),
  })
  .meta({ id: "BillingSettings" });
export type BillingSettings = z.output<typeof billingSettingsSchema>;

const prorationSchema = z
  .object({
    basis: refundBasisSchema,
    firstDate: dateSchema,
    billedCount: z.int().describe("The sessions or calendar days from firstDate on."),
    totalCount: z.int(),
    reductionKRW: z.int(),
  })
  .meta({ id: "Proration" });
export type Proration = z.output<typeof prorationSchema>;

export const invoiceDetailSchema = z
  .object({
    ...invoiceSchema.shape,
    rosterEntryId: z.uuid(),
    studentName: z.string(),
    academyName: z.string(),
    isAccountClosed: z.boolean().describe("No later payment is recorded in a closed account."),
    startDate: dateSchema,
    endDate: dateSchema,
    refundDueOn: dateSchema.nullable().describe("The deadline of a statutory refund."),
    items: z.array(z.object({ ...invoiceLineSchema.shape, id: z.uuid() })),
    payments: z.array(paymentSchema).describe("Oldest first. A family gets no reversed ones."),
    bankAccount: bankAccountSchema.nullable(),
  })
  .meta({ id: "InvoiceDetail" });
export type InvoiceDetail = z.output<typeof invoiceDetailSchema>;

export const familyInvoiceSchema = z.object({
  ...invoiceSchema.shape,
  ...invoiceDetailSchema.pick({ academyName: true, isAccountClosed: true }).shape,
});
export type FamilyInvoice = z.output<typeof familyInvoiceSchema>;

export const memberInvoiceSchema = z
  .object({
    ...invoiceDetailSchema.shape,
    prorationOffer: prorationSchema.nullable(),
    removableItemIds: z.array(z.uuid()),
  })
  .meta({ id: "MemberInvoice" });

const monthTotalsSchema = z
  .object({
    month: monthSchema,
    billedKRW: z.int(),
    receivedKRW: z.int(),
    refundedKRW: z.int(),
    overdueKRW: z.int(),
    upcomingKRW: z.int(),
    refundDueKRW: z.int(),
    unknownCount: z.int().describe("The invoices with an unknown tuition, which no sum includes."),
  })
  .meta({ id: "BillingTotals" });
export type MonthTotals = z.output<typeof monthTotalsSchema>;

const billedStudentSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    lastReminderAt: instantSchema.nullable(),
    invoices: z.array(invoiceSchema).describe("The month's, and earlier open ones, oldest first."),
  })
  .meta({ id: "BilledStudent" });
export type BilledStudent = z.output<typeof billedStudentSchema>;

export const billingMonthSchema = z
  .object({
    totals: z
      .array(monthTotalsSchema)
      .describe("By invoice month: the month and the five before it."),
    students: z.array(billedStudentSchema),
  })
  .meta({ id: "BillingMonth" });
