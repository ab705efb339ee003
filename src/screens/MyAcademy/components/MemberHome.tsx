import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../../cache/queryClient";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { TabScreen } from "../../../components/layout/TabScreen";
import { RefusedProfileEdits } from "../../../components/listing/RefusedProfileEdits";
import { NotificationPrompt } from "../../../components/notifications/NotificationPrompt";
import { ChildSafetyCard } from "../../../components/safety/ChildSafetyCard";
import { useRoster } from "../../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { ActionTiles } from "./ActionTiles";
import { AttendanceCard } from "./AttendanceCard";
import { HeaderActions } from "./HeaderActions";
import { MembersCard } from "./MembersCard";
import { OtherVerification } from "./OtherVerification";
import { OwnClassesSection } from "./OwnClassesSection";
import { OwnershipOfferCard } from "./OwnershipOfferCard";
import { SetupCard } from "./SetupCard";
import { TaskList } from "./TaskList";

export function MemberHome() {
  const { t } = useTranslation();
  const { name, role, hasPermission } = useCurrentAcademy();
  const isRosterEmpty = useRoster().roster?.entries.length === 0;

  return (
    <TabScreen title={t(`myAcademy.greeting.${role}`)} subtitle={name} actions={<HeaderActions />}>
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <ChildSafetyCard />
        <OtherVerification />
        <OwnershipOfferCard />
        <RefusedProfileEdits />
        {!isRosterEmpty && <AttendanceCard />}
        <TaskList />
        {role === "instructor" && <OwnClassesSection />}
        <ActionTiles />
        {hasPermission("editListing") && <SetupCard />}
        <MembersCard />
        <NotificationPrompt reason="academy" />
      </ScrollContent>
    </TabScreen>
  );
}
