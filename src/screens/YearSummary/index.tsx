import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HouseholdRecordContent } from "../../components/family/HouseholdRecordContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { PeriodStepper } from "../../components/ui/PeriodStepper";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useCurrentMonth } from "../../hooks/time/useCurrentMonth";
import type { ScreenProps } from "../../types/navigation";
import { YearTotals } from "./components/YearTotals";

export function YearSummaryScreen({ route }: ScreenProps<"YearSummary">) {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const [year, setYear] = useState(route.params.year);
  const { query, household } = useHousehold();

  return (
    <StackScreen title={t("planner.year.title")}>
      <HouseholdRecordContent query={query}>
        <PeriodStepper
          unit="year"
          month={`${year}-01`}
          maxMonth={currentMonth}
          onChange={(january) => setYear(Number(january.slice(0, 4)))}
        />
        {household && <YearTotals household={household} year={year} currentMonth={currentMonth} />}
      </HouseholdRecordContent>
    </StackScreen>
  );
}
