import { createPersistedStore } from "./createPersistedStore";

/** The feature that needs the notification permission. Each has its own explanation. */
export type NotificationPromptReason = "family" | "favorite" | "academy" | "student";

export const useNotificationPromptsStore = createPersistedStore<
  Partial<Record<NotificationPromptReason, "shown">>
>({ name: "notificationPrompts", version: 1 }, {});
