import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { InboxButton } from "../../components/inbox/InboxButton";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { NotificationPrompt } from "../../components/notifications/NotificationPrompt";
import { SafetyTools } from "../../components/safety/SafetyTools";
import { Row } from "../../components/ui/Flex";
import { useProfile } from "../../hooks/api/useProfile";
import { formatVocativeName } from "../../utils/family/childNames";
import { PairingCard } from "./components/PairingCard";
import { ScanCard } from "./components/ScanCard";
import { TodayClasses } from "./components/TodayClasses";
import { useSubtitle } from "./useSubtitle";

export function StudentHomeScreen() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  // Without a profile the student counts as paired, so that scanning never waits for a request.
  const isPaired = profile?.guardians.length !== 0;
  const name = profile && formatVocativeName(profile.displayName);

  return (
    <TabScreen
      title={name ? t("studentHome.greeting", { name }) : t("studentHome.unnamedGreeting")}
      subtitle={useSubtitle()}
      actions={
        <Row gap="sm">
          <InboxButton />
          <NotificationBell />
        </Row>
      }
    >
      <ScrollContent onRefresh={invalidateAccountQueries}>
        {isPaired ? <ScanCard /> : <PairingCard />}
        <SafetyTools />
        {isPaired && <TodayClasses />}
      </ScrollContent>
      {profile && isPaired && <NotificationPrompt reason="student" />}
    </TabScreen>
  );
}
