import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { NotificationPermissionBanner } from "../../components/notifications/NotificationPermissionBanner";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { Section } from "../../components/ui/Section";
import { useMarkNotificationsRead, useNotifications } from "../../hooks/api/useNotifications";
import { useNow } from "../../hooks/time/useNow";
import { getDayHeadings } from "../../utils/dayHeadings";
import { NotificationCard } from "./components/NotificationCard";

const SKELETON_CARD_COUNT = 5;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const notifications = query.data?.pages.flatMap((page) => page.items) ?? [];
  const dayHeadings = getDayHeadings(notifications, useNow());
  const hasUnread = notifications.some((notification) => !notification.isRead);

  const settingsAction = {
    label: t("notifications.settingsTitle"),
    onPress: () => navigation.navigate("NotificationSettings"),
  };

  /** Only the first heading has the action. A notification that is not yet listed stays unread. */
  function getHeadingAction(notificationId: string) {
    if (!hasUnread || notificationId !== notifications[0]?.id) return undefined;
    return {
      label: t("notifications.markAllRead"),
      onPress: () => markRead.mutateAsync({ notificationId, includesEarlier: true }),
    };
  }

  return (
    <StackScreen
      title={t("notifications.title")}
      actions={<IconButton icon="settings-outline" {...settingsAction} />}
    >
      <PagedList
        query={query}
        header={<NotificationPermissionBanner />}
        skeleton={Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <ListCardShape key={index} rowCount={1} />
        ))}
        emptyState={
          <EmptyState
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            action={settingsAction}
          />
        }
        renderItem={(notification) => {
          const card = <NotificationCard notification={notification} />;
          const heading = dayHeadings.get(notification.id);
          if (!heading) return card;
          return (
            <Section title={heading} action={getHeadingAction(notification.id)}>
              {card}
            </Section>
          );
        }}
      />
    </StackScreen>
  );
}
