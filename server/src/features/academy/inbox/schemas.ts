import { z } from "zod";
import { idSchema, instantSchema } from "../../../domain/fields.ts";
import { gradeSchema } from "../grades/schemas.ts";
import { inboxKindSchema } from "../inboxDelivery/schemas.ts";
import { reportContentSchema } from "../reports/schemas.ts";

export const inboxFilterSchema = z.object({
  childId: idSchema.optional(),
  kind: inboxKindSchema.optional(),
});

const itemHeaderSchema = z.object({
  id: z.uuid(),
  childId: z.uuid(),
  childName: z.string(),
  academyName: z.string(),
  createdAt: instantSchema,
  correctedAt: instantSchema.nullable().describe("A correction also makes the item unread."),
  isRead: z.boolean().describe("Whether this user has opened the item or marked all as read."),
  isOpened: z.boolean().describe("Whether this user has opened the item."),
});

export const inboxItemSchema = z
  .discriminatedUnion("kind", [
    itemHeaderSchema.extend({
      kind: z.literal("notice"),
      content: z.object({ title: z.string(), body: z.string() }),
    }),
    itemHeaderSchema.extend({ kind: z.literal("grade"), content: gradeSchema }),
    itemHeaderSchema.extend({ kind: z.literal("report"), content: reportContentSchema }),
  ])
  .meta({ id: "InboxItem" });
export type InboxItem = z.output<typeof inboxItemSchema>;

export const unreadCountSchema = z.object({ childId: z.uuid(), unreadCount: z.int() });
export type UnreadCount = z.output<typeof unreadCountSchema>;
