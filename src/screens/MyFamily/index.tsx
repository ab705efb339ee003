import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { ChildFormSheet } from "../../components/family/ChildFormSheet";
import { RefusedHouseholdEdits } from "../../components/family/RefusedHouseholdEdits";
import { InboxButton } from "../../components/inbox/InboxButton";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { AcceptGuardianInviteRow } from "../../components/linking/AcceptGuardianInviteRow";
import { PendingConsentCard } from "../../components/linking/PendingConsentCard";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { NotificationPrompt } from "../../components/notifications/NotificationPrompt";
import { AcceptRosterInviteRow } from "../../components/roster/AcceptRosterInviteRow";
import { ChildSafetyCard } from "../../components/safety/ChildSafetyCard";
import { SafetyTools } from "../../components/safety/SafetyTools";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Section } from "../../components/ui/Section";
import { useTodayAttendance } from "../../hooks/api/useAttendance";
import { useFamilySchedule, useFamilyTuition } from "../../hooks/api/useFamilyPlanner";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useChildSafetyStatuses } from "../../hooks/api/useChildLocation";
import { useNow } from "../../hooks/time/useNow";
import { useSheet } from "../../hooks/useSheet";
import { formatInstant } from "../../utils/dates";
import { HouseholdOverview } from "./components/HouseholdOverview";
import { TodayAttendance } from "./components/TodayAttendance";
import { UncachedHousehold } from "./components/UncachedHousehold";
import { formatGreeting } from "./formatGreeting";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={160} />
    <ListCardShape rowCount={2} />
  </>
);

export function MyFamilyScreen() {
  const { t } = useTranslation();
  const { query, household } = useHousehold();
  const childSheet = useSheet();
  const { childDays = [] } = useTodayAttendance();
  const safetyStatuses = useChildSafetyStatuses();
  // Started here so that they load in parallel with the household. The sections share the results.
  useFamilySchedule();
  useFamilyTuition();

  return (
    <TabScreen
      title={household ? formatGreeting(household.displayName) : t("tabs.MyFamily")}
      subtitle={formatInstant(useNow(), "monthDayWeekday")}
      actions={
        <>
          <InboxButton />
          <NotificationBell />
        </>
      }
    >
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <ChildSafetyCard />
        <PendingConsentCard />
        <RefusedHouseholdEdits />
        <QueryContent
          query={query}
          skeleton={SKELETON}
          offlineState={<UncachedHousehold onAddChild={childSheet.open} />}
        >
          {() =>
            household && (
              <HouseholdOverview
                household={household}
                attendanceCard={
                  <TodayAttendance childDays={childDays} safetyStatuses={safetyStatuses} />
                }
                onAddChild={childSheet.open}
              />
            )
          }
        </QueryContent>
        <SafetyTools />
        {household && (
          <Section title={t("family.invitesTitle")}>
            <AcceptRosterInviteRow />
            <AcceptGuardianInviteRow />
          </Section>
        )}
      </ScrollContent>
      <ChildFormSheet {...childSheet.props} />
      {household && household.children.length > 0 && <NotificationPrompt reason="family" />}
    </TabScreen>
  );
}
