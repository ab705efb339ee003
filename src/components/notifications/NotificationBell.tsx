import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useUnreadNotificationCount } from "../../hooks/api/useNotifications";
import { IconButton } from "../ui/IconButton";

/** For the `actions` of a signed-in user's TabScreen. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useUnreadNotificationCount() > 0;
  return (
    <IconButton
      variant="round"
      icon="notifications-outline"
      label={t(hasUnread ? "notifications.unreadBellLabel" : "notifications.title")}
      hasBadge={hasUnread}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
