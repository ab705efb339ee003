import type { TFunction } from "i18next";
import type { Roster, RosterEntry } from "../../types/roster";
import { shiftDate } from "../dates";
import { isOverdue, isUnpaid } from "../billing/invoices";

const DUE_SOON_DAY_COUNT = 3;

export const DEFAULT_FILTER_ID = "all";

export interface RosterFilter {
  id: string;
  label: string;
  entries: RosterEntry[];
}

/** The payment filters include paused and withdrawn students, who can still owe a fee. */
export function listRosterFilters(
  { classes, entries }: Roster,
  today: string,
  t: TFunction,
): RosterFilter[] {
  const filterByStatus = (status: RosterEntry["status"]) =>
    entries.filter((entry) => entry.status === status);
  const activeEntries = filterByStatus("active");
  const lastDueSoonDate = shiftDate(today, DUE_SOON_DAY_COUNT);
  const overdueEntries = entries.filter(({ invoices }) =>
    invoices.some((invoice) => isOverdue(invoice, today)),
  );
  const dueSoonEntries = entries.filter(({ invoices }) =>
    invoices.filter(isUnpaid).some(({ dueOn }) => dueOn >= today && dueOn <= lastDueSoonDate),
  );
  const unlinkedEntries = activeEntries.filter(({ isLinked }) => !isLinked);

  return [
    { id: DEFAULT_FILTER_ID, label: t("roster.filter.all"), entries: activeEntries },
    { id: "unpaid", label: t("roster.filter.unpaid"), entries: overdueEntries },
    { id: "dueSoon", label: t("roster.filter.dueSoon"), entries: dueSoonEntries },
    ...classes.map(({ id, name }) => ({
      id,
      label: name,
      entries: activeEntries.filter(({ classIds }) => classIds.includes(id)),
    })),
    { id: "unlinked", label: t("roster.filter.unlinked"), entries: unlinkedEntries },
    { id: "paused", label: t("roster.filter.paused"), entries: filterByStatus("paused") },
    { id: "withdrawn", label: t("roster.filter.withdrawn"), entries: filterByStatus("withdrawn") },
  ];
}
