import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../../../domain/fields.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";

export const noticeInputSchema = z.object({
  title: createTextSchema(60),
  body: createTextSchema(2000),
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_ROSTER_SIZE),
});
export type NoticeInput = z.output<typeof noticeInputSchema>;

const sentNoticeSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  body: z.string(),
  sentAt: instantSchema,
});

export const noticeSummarySchema = sentNoticeSchema
  .extend({
    recipientCount: z.int(),
    readCount: z.int().describe("The recipients for whom a guardian or the student opened it."),
  })
  .meta({ id: "NoticeSummary" });
export type NoticeSummary = z.output<typeof noticeSummarySchema>;

const noticeRecipientSchema = z
  .object({ rosterEntryId: z.uuid(), name: z.string(), isLinked: z.boolean(), isRead: z.boolean() })
  .meta({ id: "NoticeRecipient" });

export const noticeSchema = sentNoticeSchema
  .extend({
    recipients: z.array(noticeRecipientSchema).describe("Unread first, then by name."),
    isShared: z.boolean().describe("It also covers students outside an instructor's classes."),
  })
  .meta({ id: "Notice" });
export type Notice = z.output<typeof noticeSchema>;
