import { z } from "zod";
import { allowUser } from "../../http/access.ts";
import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { isTopicEditable, isTopicEnabled, notificationTopicSchema } from "./kinds.ts";
import { isTopicListed } from "./listedTopics.ts";
import { deletePushToken, upsertPushToken } from "./pushTokenQueries.ts";
import {
  countUnreadNotifications,
  getStoredSettings,
  listNotifications,
  markNotificationsRead,
  MAX_UNREAD_COUNT,
  upsertSetting,
} from "./queries.ts";
import {
  notificationIdSchema,
  notificationSchema,
  notificationSettingSchema,
  pushTokenSchema,
} from "./schemas.ts";

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: "listNotifications",
    summary: "List the user's notifications, newest first",
    method: "get",
    path: "/me/notifications",
    access: allowUser,
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ actor, query }, { db }) => listNotifications(db, actor.userId, query),
  }),

  defineRoute({
    operationId: "countUnreadNotifications",
    summary: `Count the user's unread notifications, up to ${MAX_UNREAD_COUNT}`,
    method: "get",
    path: "/me/notifications/unread-count",
    access: allowUser,
    response: z.object({ unreadCount: z.int() }),
    handle: ({ actor }, { db }) => countUnreadNotifications(db, actor.userId),
  }),

  defineRoute({
    operationId: "markNotificationsRead",
    summary: "Mark a notification as read, and optionally all earlier ones",
    method: "post",
    path: "/me/notifications/read",
    access: allowUser,
    body: z.object({
      notificationId: notificationIdSchema,
      includesEarlier: z.boolean().optional(),
    }),
    handle: ({ actor, body }, { db }) => markNotificationsRead(db, actor.userId, body),
  }),

  defineRoute({
    operationId: "listNotificationSettings",
    summary: "List the push switches of the user's role",
    method: "get",
    path: "/me/notification-settings",
    access: allowUser,
    response: z.object({ items: z.array(notificationSettingSchema) }),
    async handle({ actor }, { db }) {
      const storedSettings = await getStoredSettings(db, actor.userId);
      const items = notificationTopicSchema.options
        .filter((topic) => isTopicListed(topic, actor))
        .map((topic) => ({
          topic,
          isEnabled: isTopicEnabled(topic, storedSettings),
          isEditable: isTopicEditable(topic),
        }));
      return { items };
    },
  }),

  defineRoute({
    operationId: "updateNotificationSetting",
    summary: "Turn the pushes of a topic on or off",
    method: "put",
    path: "/me/notification-settings/{topic}",
    access: allowUser,
    params: z.object({ topic: notificationTopicSchema.refine(isTopicEditable) }),
    body: z.object({ isEnabled: z.boolean() }),
    handle: ({ actor, params, body }, { db }) =>
      upsertSetting(db, actor.userId, { ...params, ...body }),
  }),

  defineRoute({
    operationId: "registerPushToken",
    summary: "Set the push token of the current session",
    method: "put",
    path: "/me/push-token",
    access: allowUser,
    body: pushTokenSchema,
    handle: ({ actor, body }, { db, clock }) =>
      upsertPushToken(db, actor.sessionId, body, clock.now()),
  }),

  defineRoute({
    operationId: "unregisterPushToken",
    summary: "Remove the push token of a session whose phone does not show notifications",
    method: "delete",
    path: "/me/push-token",
    access: allowUser,
    handle: ({ actor }, { db }) => deletePushToken(db, actor.sessionId),
  }),
];
