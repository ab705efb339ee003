import { useTranslation } from "react-i18next";
import { SegmentBar } from "../../../components/charts/SegmentBar";
import { PendingTag } from "../../../components/edits/PendingTag";
import { FeeDifferenceBanners } from "../../../components/family/FeeDifferenceBanners";
import { AmountRow } from "../../../components/money/AmountRow";
import { MoneyFigure } from "../../../components/money/MoneyFigure";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Text } from "../../../components/ui/Text";
import { useFamilyTuition } from "../../../hooks/api/useFamilyPlanner";
import { useToday } from "../../../hooks/time/useToday";
import type { Household } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import {
  listArrears,
  listDueItems,
  listEarlyItems,
  sumDueItems,
  type DueItem,
} from "../../../utils/family/dueItems";
import { getAllEnrollments } from "../../../utils/family/householdTotals";
import { formatMoney } from "../../../utils/money";
import { DueChecklist } from "./DueChecklist";
import { DuplicateBanners } from "./DuplicateBanners";

export function MonthDueList({ household, month }: { household: Household; month: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const { billing, isIncomplete } = useFamilyTuition();
  const { children } = household;
  const items = listDueItems(children, billing, month);
  const isCurrentMonth = today.startsWith(month);
  const arrears = isCurrentMonth ? listArrears(children, billing, today) : [];

  return (
    <>
      {items.length > 0 ? (
        <BalanceCard month={month} items={items} arrearsKRW={sumDueItems(arrears).balanceKRW} />
      ) : (
        <EmptyState title={t("planner.due.emptyTitle")} message={t("planner.due.emptyMessage")} />
      )}
      <DuplicateBanners enrollments={getAllEnrollments(household)} month={month} />
      <FeeDifferenceBanners enrollments={getAllEnrollments(household)} month={month} />
      {isCurrentMonth && <DueChecklist title={t("planner.due.arrears")} items={arrears} />}
      <DueChecklist
        title={t("planner.due.list", { month: formatDate(month, "month"), count: items.length })}
        items={items}
      />
      {isCurrentMonth && (
        <DueChecklist
          title={t("planner.due.early")}
          items={listEarlyItems(children, billing, today)}
        />
      )}
      {isIncomplete && <Footnote>{t("planner.incomplete")}</Footnote>}
      {items.some(({ source }) => source === "enrollment") && (
        <Footnote>{t("planner.due.hint")}</Footnote>
      )}
      {items.some(({ source }) => source === "invoice") && (
        <Footnote icon="link">{t("planner.due.invoiceHint")}</Footnote>
      )}
    </>
  );
}

interface BalanceCardProps {
  month: string;
  items: DueItem[];
  arrearsKRW: number;
}

function BalanceCard({ month, items, arrearsKRW }: BalanceCardProps) {
  const { t } = useTranslation();
  const { totalKRW, balanceKRW, unknownCount } = sumDueItems(items);
  const paidKRW = totalKRW - balanceKRW;

  return (
    <Card variant="hero" gap="sm">
      <Row gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {t("planner.due.remaining", { month: formatDate(month, "month") })}
        </Text>
        {items.some(({ child }) => child.hasPendingEdit) && <PendingTag />}
      </Row>
      <MoneyFigure amountKRW={balanceKRW} />
      <SegmentBar
        segments={[
          { weight: paidKRW, color: "successText" },
          { weight: balanceKRW, color: "neutralSoft" },
        ]}
      />
      <Text variant="secondary" color="textMuted">
        {t("planner.due.progress", { total: formatMoney(totalKRW), paid: formatMoney(paidKRW) })}
      </Text>
      {arrearsKRW > 0 && (
        <AmountRow isAmountBold label={t("planner.due.arrears")} amountKRW={arrearsKRW} />
      )}
      {unknownCount > 0 && (
        <Footnote>{t("planner.due.unknownCount", { count: unknownCount })}</Footnote>
      )}
    </Card>
  );
}
