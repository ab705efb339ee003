import type { RequestBody, Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createNotificationRoutes() {
  /** Newest first. */
  const notifications: Schemas["Notification"][] = [];
  const settings: Schemas["NotificationSetting"][] = [];
  const pushTokens: RequestBody<"registerPushToken">[] = [];

  function addNotification(overrides: Partial<Schemas["Notification"]> = {}) {
    const notification: Schemas["Notification"] = {
      id: String(notifications.length + 1),
      kind: "notice",
      title: "New notice",
      body: "Winter classes start on Monday.",
      childId: null,
      academyId: null,
      recordId: null,
      isRead: false,
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    notifications.unshift(notification);
    return notification;
  }

  const handlers: FakeHandlers = {
    listNotifications: () => ({ items: notifications, nextCursor: null }),
    countUnreadNotifications: () => ({
      unreadCount: notifications.filter(({ isRead }) => !isRead).length,
    }),
    markNotificationsRead({ body }) {
      const index = notifications.findIndex(({ id }) => id === body.notificationId);
      const endIndex = body.includesEarlier ? notifications.length : index + 1;
      for (const notification of notifications.slice(index, endIndex)) notification.isRead = true;
    },
    listNotificationSettings: () => ({ items: settings }),
    updateNotificationSetting({ path, body }) {
      const setting = settings.find(({ topic }) => topic === path.topic);
      if (setting) setting.isEnabled = body.isEnabled;
    },
    registerPushToken({ body }) {
      pushTokens.push(body);
    },
    unregisterPushToken() {
      pushTokens.length = 0;
    },
  };
  return { handlers, addNotification, settings, pushTokens };
}
