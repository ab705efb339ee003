import { useMemo, useState } from "react";
import type { Schemas } from "../../api/types";
import { listMonthRows, MONTH_FILTERS, type MonthFilter } from "../../utils/billing/monthRows";

/** Shows the chosen list while it has rows, and otherwise the first that has any. */
export function useMonthFilter(
  students: Schemas["BilledStudent"][] | undefined,
  today: string,
  initialFilter?: MonthFilter,
) {
  const [chosenFilter, setChosenFilter] = useState(initialFilter);
  const lists = useMemo(
    () =>
      MONTH_FILTERS.map((filter) => ({
        filter,
        rows: listMonthRows(students ?? [], filter, today),
      })).filter(({ rows }) => rows.length > 0),
    [students, today],
  );
  const list = lists.find(({ filter }) => filter === chosenFilter) ?? lists[0];

  return {
    rows: list?.rows ?? [],
    rowCounts: new Map(lists.map(({ filter, rows }) => [filter, rows.length])),
    value: list?.filter ?? null,
    onChange: setChosenFilter,
  };
}
