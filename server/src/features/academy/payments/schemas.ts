import { z } from "zod";
import { dateSchema, idSchema, instantSchema, monthSchema } from "../../../domain/fields.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";

const invoiceStatusSchema = z.enum(["unpaid", "paid", "waived"]).meta({ id: "InvoiceStatus" });

export const invoiceSchema = z
  .object({
    month: monthSchema,
    dueOn: dateSchema,
    amountKRW: z.int().nullable().describe("Null when the academy has entered no amount."),
    status: invoiceStatusSchema,
    settledAt: instantSchema.nullable(),
  })
  .meta({ id: "Invoice" });
export type Invoice = z.output<typeof invoiceSchema>;

export const invoiceStatusChangeSchema = z.object({
  invoices: z
    .array(z.object({ rosterEntryId: idSchema, month: monthSchema }))
    .min(1)
    .max(MAX_ROSTER_SIZE),
  status: invoiceStatusSchema,
});
export type InvoiceStatusChange = z.output<typeof invoiceStatusChangeSchema>;

export const reminderSelectionSchema = z.object({
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_ROSTER_SIZE),
});

const skippedReminderSchema = z
  .object({
    rosterEntryId: z.uuid(),
    reason: z.enum(["nothingDue", "notLinked", "dueBeforeLink", "remindedToday"]),
  })
  .meta({ id: "SkippedReminder" });
export type SkippedReminder = z.output<typeof skippedReminderSchema>;

export const reminderPreviewSchema = z
  .object({
    reminders: z.array(z.object({ rosterEntryId: z.uuid(), title: z.string(), body: z.string() })),
    skipped: z.array(skippedReminderSchema),
  })
  .meta({ id: "ReminderPreview" });

export const reminderResultSchema = z
  .object({ sentCount: z.int(), skipped: z.array(skippedReminderSchema) })
  .meta({ id: "ReminderResult" });
