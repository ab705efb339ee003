import { z } from "zod";
import { childGradeSchema, subjectSchema } from "../../../domain/enums.ts";
import { invoiceSchema } from "../payments/schemas.ts";
import { rosterStatusSchema } from "../rosterEntries/schemas.ts";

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
    isAccountClosed: z
      .boolean()
      .describe("The family keeps what it received, and gets nothing new."),
    paymentDay: z.int(),
    invoices: z.array(invoiceSchema).describe("The unpaid ones and this month's, oldest first."),
  })
  .meta({ id: "RosterLink" });
export type RosterLink = z.output<typeof rosterLinkSchema>;
