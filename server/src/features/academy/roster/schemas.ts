import { z } from "zod";
import { childGradeSchema } from "../../../domain/enums.ts";
import {
  createTextSchema,
  dateSchema,
  feeOrZeroSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from "../../../domain/fields.ts";
import { invoiceSchema } from "../payments/schemas.ts";
import { MAX_ENTRIES_PER_REQUEST } from "../rosterEntries/limits.ts";
import { rosterStatusSchema } from "../rosterEntries/schemas.ts";

const rosterEntryBodySchema = z.object({
  name: createTextSchema(40),
  grade: childGradeSchema.nullable(),
  status: rosterStatusSchema,
  enrolledOn: dateSchema,
  paymentDay: z.int().min(1).max(31).describe("A shorter month uses its last day."),
  amountKRW: feeOrZeroSchema.nullable(),
  classIds: z.array(idSchema).max(20).describe("An id that the academy does not have is ignored."),
});

export const rosterEntryChangesSchema = rosterEntryBodySchema.partial();
export type RosterEntryChanges = z.output<typeof rosterEntryChangesSchema>;

const rosterEntryEditSchema = rosterEntryBodySchema.extend({ id: idSchema });
export type RosterEntryEdit = z.output<typeof rosterEntryEditSchema>;

const newRosterEntrySchema = rosterEntryEditSchema.extend({
  paidMonth: monthSchema
    .optional()
    .describe("A month that is already paid. Ignored when the entry gets no invoice for it."),
});
export type NewRosterEntry = z.output<typeof newRosterEntrySchema>;

export const newRosterEntriesSchema = z.object({
  entries: z.array(newRosterEntrySchema).min(1).max(MAX_ENTRIES_PER_REQUEST),
});

const rosterEntrySchema = rosterEntryEditSchema
  .extend({
    paymentDay: rosterEntryBodySchema.shape.paymentDay.nullable(),
    isLinked: z.boolean(),
    lastReminderAt: instantSchema.nullable(),
    invoices: z.array(invoiceSchema).describe("The unpaid ones and this month's, oldest first."),
  })
  .meta({
    id: "RosterEntry",
    description:
      "Without manageBilling, paymentDay, amountKRW and lastReminderAt are null and invoices is empty.",
  });

export const rosterSchema = z
  .object({
    classes: z.array(z.object({ id: z.uuid(), name: z.string() }).meta({ id: "RosterClass" })),
    entries: z.array(rosterEntrySchema),
  })
  .meta({ id: "Roster" });
export type Roster = z.output<typeof rosterSchema>;

export const rosterEntryDetailSchema = z
  .object({
    family: z.object({ childName: z.string(), guardianName: z.string() }).nullable(),
    inviteExpiresAt: instantSchema.nullable(),
    invoices: z.array(invoiceSchema).describe("Every invoice, oldest first."),
  })
  .meta({ id: "RosterEntryDetail" });
export type RosterEntryDetail = z.output<typeof rosterEntryDetailSchema>;
