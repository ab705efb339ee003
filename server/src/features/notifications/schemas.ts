import { z } from "zod";
import { idSchema, instantSchema } from "../../domain/fields.ts";
import { notificationKindSchema, notificationTopicSchema } from "./kinds.ts";

/** A bigint as text. Ids increase, so one id can bound a range of notifications. */
export const notificationIdSchema = z.string().regex(/^\d{1,18}$/);

export const notificationSchema = z
  .object({
    id: notificationIdSchema,
    kind: notificationKindSchema,
    title: z.string(),
    body: z.string(),
    childId: idSchema.nullable(),
    academyId: idSchema.nullable(),
    recordId: idSchema.nullable(),
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: "Notification" });
export type Notification = z.output<typeof notificationSchema>;

export const notificationSettingSchema = z
  .object({
    topic: notificationTopicSchema,
    isEnabled: z.boolean(),
    isEditable: z.boolean(),
  })
  .meta({ id: "NotificationSetting" });

const MAX_TOKEN_LENGTH = 1024;

export const pushTokenSchema = z.discriminatedUnion("platform", [
  z.object({
    platform: z.literal("android"),
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[!-~]+$/),
  }),
  z.object({
    platform: z.literal("ios"),
    token: z.hex().min(1).max(MAX_TOKEN_LENGTH),
    apnsEnvironment: z.enum(["sandbox", "production"]),
  }),
]);
export type PushToken = z.output<typeof pushTokenSchema>;
