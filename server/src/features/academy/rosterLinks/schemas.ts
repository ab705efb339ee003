import { z } from "zod";
import { childGradeSchema, subjectSchema } from "../../../domain/enums.ts";
import { idSchema, instantSchema } from "../../../domain/fields.ts";
import { issuedCodeSchema } from "../../identity/codes/singleUseCodes.ts";
import { invoiceSchema } from "../billing/schemas.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { attendanceNumberSchema, rosterStatusSchema } from "../rosterEntries/schemas.ts";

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

export const inviteRequestSchema = z.object({
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_ROSTER_SIZE),
});

export const issuedRosterInviteSchema = issuedCodeSchema
  .extend({ rosterEntryId: z.uuid(), attendanceNumber: attendanceNumberSchema })
  .meta({ id: "IssuedRosterInvite" });

export const pendingRosterInviteSchema = z.object({
  rosterEntryId: z.uuid(),
  expiresAt: instantSchema,
});
export type PendingRosterInvite = z.output<typeof pendingRosterInviteSchema>;

export const rosterLinkSchema = z
  .object({
    rosterEntryId: z.uuid(),
    childId: z.uuid(),
    childName: z.string(),
    academyId: z.uuid(),
    academyName: z.string(),
    status: rosterStatusSchema,
    attendanceNumber: attendanceNumberSchema,
    isAccountClosed: z
      .boolean()
      .describe("The family keeps what it received, and gets nothing new."),
    paymentDay: z.int(),
    invoices: z
      .array(invoiceSchema)
      .describe("Those with a balance and this month's, oldest first."),
  })
  .meta({ id: "RosterLink" });
export type RosterLink = z.output<typeof rosterLinkSchema>;
