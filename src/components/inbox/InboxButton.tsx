import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useUnreadInboxCounts } from "../../hooks/api/useInbox";
import { IconButton } from "../ui/IconButton";

/** For the `actions` of a parent's or a student's TabScreen. */
export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useUnreadInboxCounts().length > 0;
  return (
    <IconButton
      variant="round"
      icon="mail-outline"
      label={t(hasUnread ? "inbox.unreadButtonLabel" : "inbox.title")}
      hasBadge={hasUnread}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
