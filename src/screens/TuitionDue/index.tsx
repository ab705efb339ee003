import { useState } from "react";
import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { RefusedHouseholdEdits } from "../../components/family/RefusedHouseholdEdits";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Skeleton } from "../../components/skeletons/Skeleton";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { ChipSelect } from "../../components/ui/ChipSelect";
import { useFamilyTuition } from "../../hooks/api/useFamilyPlanner";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useCurrentMonth } from "../../hooks/time/useCurrentMonth";
import { formatDate, shiftMonth } from "../../utils/dates";
import { MonthDueList } from "./components/MonthDueList";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={44} />
    <ListCardShape rowCount={3} />
  </>
);

export function TuitionDueScreen() {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const { query, household } = useHousehold();
  // isPending would return during each retry, which mounting the list starts.
  const isLoadingInvoices = !useFamilyTuition().query.isFetched;
  const months = [-1, 0, 1].map((offset) => shiftMonth(currentMonth, offset));

  return (
    <StackScreen title={t("planner.due.title")}>
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <ChipSelect
          layout="segments"
          label={t("family.costs.month")}
          options={months.map((value) => ({ value, label: formatDate(value, "month") }))}
          value={month}
          onChange={setMonth}
        />
        <RefusedHouseholdEdits />
        <QueryContent query={query} skeleton={SKELETON}>
          {() =>
            household && !isLoadingInvoices ? (
              <MonthDueList household={household} month={month} />
            ) : (
              <Skeleton>{SKELETON}</Skeleton>
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
