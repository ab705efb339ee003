import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getNotificationIcon } from "../../../components/notifications/notificationIcons";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { Tag } from "../../../components/ui/Tag";
import { useUpdateNotificationSetting } from "../../../hooks/api/useNotifications";

export function TopicRow({ setting }: { setting: Schemas["NotificationSetting"] }) {
  const { t } = useTranslation();
  const { topic, isEnabled, isEditable } = setting;
  const update = useUpdateNotificationSetting(topic);
  const rowProps = {
    title: t(`notifications.topics.${topic}.title`),
    caption: t(`notifications.topics.${topic}.caption`),
    leading: <IconTile size={36} {...getNotificationIcon(topic)} />,
  };

  if (!isEditable)
    return <ListRow {...rowProps} trailing={<Tag label={t("notifications.alwaysOn")} />} />;
  return (
    <SwitchRow
      {...rowProps}
      isOn={update.isPending ? update.variables : isEnabled}
      onChange={update.mutateAsync}
    />
  );
}
