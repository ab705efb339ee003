// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const endpoints = {
  searchAcademies: {"method":"get","path":"/academies"},
  getAcademy: {"method":"get","path":"/academies/{academyId}"},
  listMarkers: {"method":"get","path":"/academies/markers"},
  getHealth: {"method":"get","path":"/health"},
  listNotificationSettings: {"method":"get","path":"/me/notification-settings"},
  updateNotificationSetting: {"method":"put","path":"/me/notification-settings/{topic}"},
  listNotifications: {"method":"get","path":"/me/notifications"},
  markNotificationsRead: {"method":"post","path":"/me/notifications/read"},
  countUnreadNotifications: {"method":"get","path":"/me/notifications/unread-count"},
  registerPushToken: {"method":"put","path":"/me/push-token"},
  getReadiness: {"method":"get","path":"/ready"},
  listRegions: {"method":"get","path":"/regions"},
} as const;
