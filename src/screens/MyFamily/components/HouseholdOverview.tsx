import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TuitionDueSection } from "../../../components/family/TuitionDueSection";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useCurrentMonth } from "../../../hooks/time/useCurrentMonth";
import type { Household } from "../../../types/household";
import { getAllEnrollments } from "../../../utils/family/householdTotals";
import { ChildRow } from "./ChildRow";
import { GradeQuestionCard } from "./GradeQuestionCard";
import { HouseholdCard } from "./HouseholdCard";
import { TodaySection } from "./TodaySection";
import { YearSummaryLink } from "./YearSummaryLink";

interface HouseholdOverviewProps {
  household: Household;
  attendanceCard: ReactNode;
  onAddChild: () => void;
}

export function HouseholdOverview({
  household,
  attendanceCard,
  onAddChild,
}: HouseholdOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = useCurrentMonth();
  const addChildAction = {
    icon: "add",
    label: t("family.child.add"),
    onPress: onAddChild,
  } as const;

  const [firstChild] = household.children;
  if (!firstChild) {
    return (
      <EmptyState
        title={t("family.child.emptyTitle")}
        message={t("family.child.emptyMessage")}
        action={{ ...addChildAction, variant: "filled" }}
      />
    );
  }

  const hasEnrollments = getAllEnrollments(household).length > 0;
  return (
    <>
      {hasEnrollments ? (
        <HouseholdCard household={household} month={month} />
      ) : (
        <Card variant="list">
          <ListRow
            leading={<IconTile icon="bar-chart" />}
            title={t("family.household.emptyTitle")}
            caption={t("family.household.emptyMessage")}
            onPress={() => navigation.navigate("ChildDetail", { childId: firstChild.id })}
          />
        </Card>
      )}
      {household.children
        .filter((child) => child.needsGradeConfirmation)
        .map((child) => (
          <GradeQuestionCard key={child.id} child={child} />
        ))}
      {attendanceCard}
      <TodaySection household={household} />
      <Section title={t("family.child.sectionTitle")} action={addChildAction}>
        <Card variant="list">
          {household.children.map((child) => (
            <ChildRow key={child.id} child={child} month={month} />
          ))}
        </Card>
      </Section>
      <TuitionDueSection />
      {hasEnrollments && <YearSummaryLink household={household} month={month} />}
    </>
  );
}
