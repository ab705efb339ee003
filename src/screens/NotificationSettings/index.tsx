import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { NotificationPermissionBanner } from "../../components/notifications/NotificationPermissionBanner";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { Section } from "../../components/ui/Section";
import { useNotificationSettings } from "../../hooks/api/useNotifications";
import { TopicRow } from "./components/TopicRow";

const GROUPS = ["safety", "academy", "community", "account"] as const;

const GROUP_BY_TOPIC: Record<Schemas["NotificationTopic"], (typeof GROUPS)[number]> = {
  attendance: "safety",
  notArrived: "safety",
  alarm: "safety",
  locationSharing: "safety",
  scheduleChange: "academy",
  absenceReport: "safety",
  notice: "academy",
  grade: "academy",
  report: "academy",
  paymentReminder: "academy",
  tuitionChange: "academy",
  inquiry: "community",
  question: "community",
  review: "community",
  reply: "community",
  verificationResult: "account",
  linkChange: "account",
};

function SettingGroups({ settings }: { settings: Schemas["NotificationSetting"][] }) {
  const { t } = useTranslation();
  return GROUPS.map((group) => {
    const groupSettings = settings.filter(({ topic }) => GROUP_BY_TOPIC[topic] === group);
    if (groupSettings.length === 0) return null;
    return (
      <Section key={group} title={t(`notifications.groups.${group}`)}>
        <Card variant="list">
          {groupSettings.map((setting) => (
            <TopicRow key={setting.topic} setting={setting} />
          ))}
        </Card>
      </Section>
    );
  });
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <StackScreen title={t("notifications.settingsTitle")}>
      <ScrollContent onRefresh={query.refetch}>
        <NotificationPermissionBanner />
        <QueryContent query={query} skeleton={<ListCardShape rowCount={6} />}>
          {({ items }) => (
            <>
              <SettingGroups settings={items} />
              <Footnote>{t("notifications.settingsFootnote")}</Footnote>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
