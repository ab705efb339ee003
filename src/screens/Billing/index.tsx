import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { ReminderSheet } from "../../components/billing/ReminderSheet";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { VirtualList } from "../../components/layout/VirtualList";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { CardSegment } from "../../components/ui/CardSegment";
import { EmptyState } from "../../components/ui/EmptyState";
import { Column } from "../../components/ui/Flex";
import { PeriodStepper } from "../../components/ui/PeriodStepper";
import { useBillingMonth } from "../../hooks/api/useBilling";
import { useToday } from "../../hooks/time/useToday";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import { formatInvoiceMonth } from "../../utils/billing/invoices";
import { isUnpaidFilter, sumArrears, sumOverdue } from "../../utils/billing/monthRows";
import { HeaderActions } from "./components/HeaderActions";
import { MonthChart } from "./components/MonthChart";
import { MonthSummary } from "./components/MonthSummary";
import { StudentRow } from "./components/StudentRow";
import { useMonthFilter } from "./useMonthFilter";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={170} />
    <ListCardShape />
  </>
);

export function BillingScreen({ navigation, route }: ScreenProps<"Billing">) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const today = useToday();
  const currentMonth = today.slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const query = useBillingMonth(month);
  const billing = getUsableData(query);
  const totals = billing?.totals.at(-1);
  const { rows, ...filter } = useMonthFilter(billing?.students, today, route.params?.filter);
  const reminderSheet = useRecordSheet<string[]>();

  return (
    <StackScreen
      title={t("billing.month.title", { month: formatInvoiceMonth({ month }) })}
      actions={<HeaderActions />}
      footer={
        isUnpaidFilter(filter.value) && (
          <Button
            label={t("billing.reminder.open", { count: rows.length })}
            onPress={() => reminderSheet.open(rows.map(({ id }) => id))}
          />
        )
      }
    >
      <VirtualList
        isContiguous
        items={rows}
        renderItem={(row, index) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <StudentRow
              row={row}
              title={formatStudentName(row.id, row.name)}
              month={month}
              today={today}
            />
          </CardSegment>
        )}
        header={
          <Column gap="sm">
            <PeriodStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
            {billing && <StaleDataBanner query={query} />}
            {billing && totals && filter.value && (
              <MonthSummary
                totals={totals}
                overdueKRW={sumOverdue(billing.students, month, today)}
                arrearsKRW={sumArrears(billing.students, month)}
                {...filter}
              />
            )}
          </Column>
        }
        emptyState={
          billing ? (
            <EmptyState
              title={t("billing.month.emptyTitle")}
              message={t("billing.month.emptyMessage")}
              action={{
                label: t("billing.month.openRoster"),
                onPress: () => navigation.navigate("Roster"),
              }}
            />
          ) : (
            <QueryFallback query={query} skeleton={SKELETON} />
          )
        }
        footer={billing && <MonthChart totals={billing.totals} onSelectMonth={setMonth} />}
        onRefresh={query.refetch}
      />
      <ReminderSheet rosterEntryIds={reminderSheet.record ?? []} {...reminderSheet.props} />
    </StackScreen>
  );
}
