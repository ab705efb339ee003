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
import { invoiceSchema } from "../billing/schemas.ts";
import {
  MAX_CLASS_COUNT,
  MAX_CLASSES_PER_ENTRY,
  MAX_CONTACT_COUNT,
  MAX_ENTRIES_PER_REQUEST,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROSTER_SIZE,
} from "../rosterEntries/limits.ts";
import {
  attendanceNumberSchema,
  contactSchema,
  rosterStatusSchema,
  statusChangeSchema,
} from "../rosterEntries/schemas.ts";

export const rosterEntryBodySchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  school: createTextSchema(MAX_NAME_LENGTH).nullable(),
  grade: childGradeSchema.nullable(),
  birthDate: dateSchema.nullable(),
  contacts: z
    .array(contactSchema)
    .max(MAX_CONTACT_COUNT)
    .describe("The first is the primary contact."),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  status: rosterStatusSchema,
  enrolledOn: dateSchema,
  paymentDay: z.int().min(1).max(31).describe("A shorter month uses its last day."),
  amountKRW: feeOrZeroSchema.nullable().describe("The tuition, from the next invoice on."),
  classIds: z
    .array(idSchema)
    .max(MAX_CLASSES_PER_ENTRY)
    .describe("An id that the academy does not have is ignored."),
});

export const rosterEntryChangesSchema = rosterEntryBodySchema
  .partial()
  .describe("A new status and new classIds apply from today.");
export type RosterEntryChanges = z.output<typeof rosterEntryChangesSchema>;

const rosterEntryEditSchema = rosterEntryBodySchema.extend({ id: idSchema });

const newRosterEntrySchema = rosterEntryEditSchema
  .partial({ school: true, birthDate: true, contacts: true, note: true })
  .extend({
    paidMonth: monthSchema
      .optional()
      .describe("A month that is already paid. Ignored when the entry gets no invoice for it."),
  });
export type NewRosterEntry = z.output<typeof newRosterEntrySchema>;

export const newRosterEntriesSchema = z.object({
  entries: z.array(newRosterEntrySchema).min(1).max(MAX_ENTRIES_PER_REQUEST),
});

export const classChangeSchema = z.object({
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_ROSTER_SIZE),
  fromDate: dateSchema,
  addedClassIds: rosterEntryBodySchema.shape.classIds,
  removedClassIds: z.array(idSchema).max(MAX_CLASS_COUNT),
});
export type ClassChange = z.output<typeof classChangeSchema>;

const upcomingClassChangeSchema = z
  .object({ classId: idSchema, fromDate: dateSchema, kind: z.enum(["added", "removed"]) })
  .meta({ id: "UpcomingClassChange" });

const rosterEntrySchema = rosterEntryEditSchema
  .extend({
    paymentDay: rosterEntryBodySchema.shape.paymentDay.nullable(),
    needsGradeConfirmation: z
      .boolean()
      .describe("True from 1 March for a preschool child or a graduate, until grade is saved."),
    statusChanges: z.array(statusChangeSchema).describe("Past and future, oldest first."),
    upcomingClassChanges: z.array(upcomingClassChangeSchema),
    isLinked: z.boolean(),
    lastReminderAt: instantSchema.nullable(),
    invoices: z
      .array(invoiceSchema)
      .describe("Those with a balance and this month's, oldest first."),
  })
  .meta({
    id: "RosterEntry",
    description:
      "grade, status and classIds are today's. Without manageRoster, note is null. Without manageBilling, paymentDay, amountKRW and lastReminderAt are null and invoices is empty.",
  });
export type RosterEntry = z.output<typeof rosterEntrySchema>;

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
    attendanceNumber: attendanceNumberSchema,
    inviteExpiresAt: instantSchema.nullable(),
    invoices: z.array(invoiceSchema).describe("Every invoice, oldest first."),
    hasPayments: z.boolean().describe("Such an entry can be withdrawn but not deleted."),
  })
  .meta({ id: "RosterEntryDetail" });
export type RosterEntryDetail = z.output<typeof rosterEntryDetailSchema>;
