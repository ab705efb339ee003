import { z } from "zod";
import { childGradeSchema, subjectSchema } from "../../domain/enums.ts";
import {
  academyParamsSchema,
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from "../../domain/fields.ts";
import { invoiceSchema } from "../payments/schemas.ts";
import { MAX_ENTRIES_PER_REQUEST } from "./limits.ts";

export const rosterEntryParamsSchema = academyParamsSchema.extend({ rosterEntryId: idSchema });
export type RosterEntryKey = z.output<typeof rosterEntryParamsSchema>;

const rosterStatusSchema = z.enum(["active", "paused", "withdrawn"]).meta({ id: "RosterStatus" });

export const rosterEntryBodySchema = z.object({
  name: createTextSchema(40),
  grade: childGradeSchema.nullable(),
  status: rosterStatusSchema,
  enrolledOn: dateSchema,
  paymentDay: z.int().min(1).max(31).describe("A shorter month uses its last day."),
  amountKRW: amountSchema.nullable(),
  classIds: z.array(idSchema).max(20).describe("An id that the academy does not have is ignored."),
});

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
    isLinked: z.boolean(),
    lastReminderAt: instantSchema.nullable(),
    invoices: z.array(invoiceSchema).describe("The unpaid ones and this month's, oldest first."),
  })
  .meta({ id: "RosterEntry" });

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

export const rosterInviteSchema = z
  .object({
    academyId: z.uuid(),
    academyName: z.string(),
    subjects: z.array(subjectSchema),
    studentName: z.string(),
    grade: childGradeSchema.nullable(),
    amountKRW: z.int().nullable(),
  })
  .meta({ id: "RosterInvite" });
export type RosterInvite = z.output<typeof rosterInviteSchema>;

export const rosterLinkSchema = z
  .object({
    rosterEntryId: z.uuid(),
    childId: z.uuid(),
    childName: z.string(),
    academyId: z.uuid(),
    academyName: z.string(),
    status: rosterStatusSchema,
    paymentDay: z.int(),
    invoices: rosterEntrySchema.shape.invoices,
  })
  .meta({ id: "RosterLink" });
export type RosterLink = z.output<typeof rosterLinkSchema>;
