import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import type { Household } from "../../../types/household";
import { getAllEnrollments } from "../../../utils/family/householdTotals";
import { getSummaryYear, listAcademyTotals } from "../../../utils/family/yearTotals";

export function YearSummaryLink({ household, month }: { household: Household; month: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = getSummaryYear(getAllEnrollments(household), month);
  const count = household.children
    .flatMap(({ enrollments }) => listAcademyTotals(enrollments, year, month))
    .filter(({ needsCertificate }) => needsCertificate).length;

  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="receipt" tone="success" />}
        title={t("planner.year.link", { year })}
        caption={
          count > 0 ? t("planner.year.certificateCount", { count }) : t("planner.year.linkCaption")
        }
        onPress={() => navigation.navigate("YearSummary", { year })}
      />
    </Card>
  );
}
