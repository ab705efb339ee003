import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/time/useToday";
import { formatDate } from "../../utils/dates";
import { countDaysUntil, DUE_SOON_DAYS, isPaid, type DueItem } from "../../utils/family/dueItems";
import { joinParts } from "../../utils/joinParts";
import { formatMoney } from "../../utils/money";
import { AmountListRow } from "../money/AmountListRow";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { Tag } from "../ui/Tag";

interface DueItemRowProps extends Pick<
  ListRowProps,
  "leading" | "role" | "aria-checked" | "onPress"
> {
  item: DueItem;
}

/** Shows the balance of an open item, and the whole amount of a paid one. */
export function DueItemRow({ item, ...props }: DueItemRowProps) {
  const { t } = useTranslation();
  const amountKRW = isPaid(item) ? item.amountKRW : item.balanceKRW;
  const paidKRW = (item.amountKRW ?? 0) - (item.balanceKRW ?? 0);
  // A cost that was added to a paid month has no due date.
  const isAddedCost = item.source === "enrollment" && item.paidMonth !== undefined && !isPaid(item);

  function describeState(): string {
    const dueDate = item.dueOn
      ? formatDate(item.dueOn, "monthDay")
      : formatDate(item.month, "month");
    if (item.source === "invoice") {
      return isPaid(item)
        ? t("planner.due.invoicePaid")
        : joinParts([dueDate, t("planner.due.invoice")]);
    }
    if (!item.paidMonth) return dueDate;
    if (isAddedCost) return t("planner.due.addedCost", { month: formatDate(item.month, "month") });
    const date = formatDate(item.paidMonth.paidOn, "monthDay");
    const name = item.paidMonth.payerName;
    return name ? t("planner.due.paidBy", { date, name }) : t("planner.due.paidOn", { date });
  }

  const rowProps = {
    title: item.label,
    caption: joinParts([
      item.child.name,
      describeState(),
      item.source === "enrollment" && item.isAutoPaid && !isAddedCost && t("planner.due.autoPay"),
    ]),
    tags: !isPaid(item) && (
      <>
        {item.dueOn !== null && !isAddedCost && <DueDateTag dueOn={item.dueOn} />}
        {paidKRW > 0 && (
          <Tag label={t("planner.due.partlyPaid", { amount: formatMoney(paidKRW) })} />
        )}
        {amountKRW === null && <Tag label={t("planner.due.unknownAmount")} />}
      </>
    ),
    titleColor: isPaid(item) ? ("textMuted" as const) : undefined,
    hasChevron: false,
    ...props,
  };
  return amountKRW === null ? (
    <ListRow {...rowProps} />
  ) : (
    <AmountListRow {...rowProps} amountKRW={amountKRW} />
  );
}

function DueDateTag({ dueOn }: { dueOn: string }) {
  const { t } = useTranslation();
  const count = countDaysUntil(dueOn, useToday());
  if (count > DUE_SOON_DAYS) return null;
  if (count < 0) return <Tag tone="danger" label={t("planner.due.daysLate", { count: -count })} />;
  return (
    <Tag
      tone="warning"
      label={count === 0 ? t("planner.due.today") : t("planner.due.daysLeft", { count })}
    />
  );
}
