import { USERS, type AuthorizationCases } from "../scenario.ts";

export default {
  listNotifications: { allowed: USERS },
  countUnreadNotifications: { allowed: USERS },
  markNotificationsRead: {
    allowed: USERS,
    createRequest: () => ({ body: { notificationId: "1" } }),
  },
  listNotificationSettings: { allowed: USERS },
  updateNotificationSetting: {
    allowed: USERS,
    createRequest: () => ({ params: { topic: "notice" }, body: { isEnabled: false } }),
  },
  registerPushToken: {
    allowed: USERS,
    createRequest: () => ({ body: { platform: "android", token: "phone" } }),
  },
  unregisterPushToken: { allowed: USERS },
} satisfies AuthorizationCases;
