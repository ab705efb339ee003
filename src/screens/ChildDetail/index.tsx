import { HouseholdRecordContent } from "../../components/family/HouseholdRecordContent";
import { TuitionDueSection } from "../../components/family/TuitionDueSection";
import { StackScreen } from "../../components/layout/StackScreen";
import { LinkingSections } from "../../components/linking/LinkingSections";
import { LinkedAcademiesSection } from "../../components/roster/LinkedAcademiesSection";
import { useChildSafetyStatuses } from "../../hooks/api/useChildLocation";
import { useFamilyTuition } from "../../hooks/api/useFamilyPlanner";
import { useChild } from "../../hooks/api/useHousehold";
import { useChildLinks } from "../../hooks/api/useLinking";
import { useProfile } from "../../hooks/api/useProfile";
import { useRosterLinks } from "../../hooks/api/useRosterLinks";
import type { ScreenProps } from "../../types/navigation";
import { ChildActivityCard } from "./components/ChildActivityCard";
import { ChildSummaryCard } from "./components/ChildSummaryCard";
import { DeleteChildButton } from "./components/DeleteChildButton";
import { EnrollmentSections } from "./components/EnrollmentSections";

export function ChildDetailScreen({ route }: ScreenProps<"ChildDetail">) {
  const { query, child } = useChild(route.params.childId);
  // Started here so that they load in parallel with the household. The sections share the results.
  useChildLinks(route.params.childId, { isEnabled: !child?.isLocalOnly });
  const safetyStatus = useChildSafetyStatuses().find(({ childId }) => childId === child?.id);
  useRosterLinks();
  useFamilyTuition();
  useProfile();

  return (
    <StackScreen title={child?.name}>
      <HouseholdRecordContent query={query}>
        {child && (
          <>
            <ChildSummaryCard child={child} />
            <EnrollmentSections child={child} />
            {!child.isLocalOnly && (
              <ChildActivityCard
                childId={child.id}
                isPaired={safetyStatus?.isPaired ?? false}
                shareStatus={safetyStatus?.shareStatus ?? null}
              />
            )}
            <TuitionDueSection childId={child.id} />
            {!child.isLocalOnly && <LinkedAcademiesSection childId={child.id} />}
            {!child.isLocalOnly && <LinkingSections child={child} />}
            <DeleteChildButton child={child} />
          </>
        )}
      </HouseholdRecordContent>
    </StackScreen>
  );
}
