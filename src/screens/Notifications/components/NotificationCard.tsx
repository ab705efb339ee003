import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { listChangedQueries } from "../../../cache/queriesByPush";
import { invalidateQueries } from "../../../cache/queryClient";
import { getNotificationIcon } from "../../../components/notifications/notificationIcons";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useMarkNotificationsRead } from "../../../hooks/api/useNotifications";
import { switchToNotificationTarget } from "../../../sync/modeSync";
import { createNotificationAction } from "../../../utils/notificationRoutes";
import { formatInstant } from "../../../utils/dates";

export function NotificationCard({ notification }: { notification: Schemas["Notification"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();
  const { id, kind, title, body, isRead, createdAt } = notification;

  function openNotification() {
    // Its push may never have reached this phone.
    void invalidateQueries(listChangedQueries(kind));
    if (!isRead) markRead.mutate({ notificationId: id });
    const action = createNotificationAction(notification);
    if (!action) return;
    switchToNotificationTarget(notification);
    navigation.dispatch(action);
  }

  return (
    <Touchable onPress={openNotification}>
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile {...getNotificationIcon(kind)} />
          <Column fill gap="xs">
            <Text weight={isRead ? "semiBold" : "bold"} color={isRead ? "textMuted" : "text"}>
              {title}
            </Text>
            <Text variant="secondary" color={isRead ? "textMuted" : "text"}>
              {body}
            </Text>
            <Row gap="sm" justify="space-between">
              <Text variant="caption" color="textMuted">
                {formatInstant(createdAt, "time")}
              </Text>
              {!isRead && <Tag tone="accent" label={t("notifications.unread")} />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
