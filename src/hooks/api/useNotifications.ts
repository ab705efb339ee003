import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import {
  countUnreadNotifications,
  listNotifications,
  listNotificationSettings,
  markNotificationsRead,
  updateNotificationSetting,
} from "../../api/notifications";
import type { Schemas } from "../../api/types";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { invalidateQueries } from "../../cache/queryClient";
import { useAccountKey } from "../../cache/queryKeys";
import { NOTIFICATION_QUERIES } from "../../cache/queryNames";
import { useSession } from "../../state/session";

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: useAccountKey("notifications"),
    queryFn: ({ pageParam, signal }) => listNotifications(pageParam, { signal }),
    staleTime: 0,
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: useAccountKey("unreadNotificationCount"),
    queryFn: ({ signal }) => countUnreadNotifications({ signal }),
    enabled: useSession() !== null,
    // A push that arrives in the background reaches no listener.
    refetchOnWindowFocus: "always",
    meta: { isCachedOffline: true },
  });
  return data?.unreadCount ?? 0;
}

export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: markNotificationsRead,
    meta: { invalidates: NOTIFICATION_QUERIES },
  });
}

export function useNotificationSettings() {
  return useQuery({
    queryKey: useAccountKey("notificationSettings"),
    queryFn: ({ signal }) => listNotificationSettings({ signal }),
    meta: { isCachedOffline: true },
  });
}

/** Stays pending until the settings are fetched again, so the switch never shows the old state. */
export function useUpdateNotificationSetting(topic: Schemas["NotificationTopic"]) {
  return useMutation({
    mutationFn: (isEnabled: boolean) => updateNotificationSetting(topic, isEnabled),
    // A request whose response was lost may have switched the alerts off.
    onSettled: () => invalidateQueries(["notificationSettings"]),
  });
}
