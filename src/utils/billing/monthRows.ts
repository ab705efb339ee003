import type { Schemas } from "../../api/types";
import {
  getHeadlineAmount,
  hasBalance,
  isOverdue,
  isUnpaid,
  sumAmounts,
  sumKnownBalances,
} from "./invoices";

export const MONTH_FILTERS = ["overdue", "upcoming", "paid", "refund", "waived"] as const;

export type MonthFilter = (typeof MONTH_FILTERS)[number];

export interface MonthRow extends Omit<Schemas["BilledStudent"], "invoices"> {
  /** The oldest invoice that the filter matches. */
  invoice: Schemas["Invoice"];
  invoiceCount: number;
  amountKRW: number | null;
}

export function isUnpaidFilter(filter: MonthFilter | null): boolean {
  return filter === "overdue" || filter === "upcoming";
}

function getMonthFilter(invoice: Schemas["Invoice"], today: string): MonthFilter | null {
  if (isUnpaid(invoice)) return isOverdue(invoice, today) ? "overdue" : "upcoming";
  if (invoice.status === "refundDue" || invoice.refundedKRW > 0) return "refund";
  if (invoice.status === "void") return null;
  return invoice.status === "paid" ? "paid" : "waived";
}

/** What is still to pay or to refund, or else what was refunded or billed. */
function getListedAmount(invoice: Schemas["Invoice"], filter: MonthFilter): number | null {
  const isRefunded = filter === "refund" && !hasBalance(invoice);
  return isRefunded ? invoice.refundedKRW : getHeadlineAmount(invoice);
}

export function sumArrears(students: Schemas["BilledStudent"][], month: string): number {
  const unpaidInvoices = students.flatMap(({ invoices }) => invoices.filter(isUnpaid));
  return sumKnownBalances(unpaidInvoices.filter((invoice) => invoice.month < month));
}

/** Unlike the totals' overdueKRW, this stays right when a due date passes while they are cached. */
export function sumOverdue(students: Schemas["BilledStudent"][], month: string, today: string) {
  const invoices = students.flatMap((student) => student.invoices);
  return sumKnownBalances(
    invoices.filter((invoice) => invoice.month === month && isOverdue(invoice, today)),
  );
}

/**
 * A student with an overdue month and an upcoming one has a row in both lists. Those two lists are
 * ordered by due date.
 */
export function listMonthRows(
  students: Schemas["BilledStudent"][],
  filter: MonthFilter,
  today: string,
): MonthRow[] {
  const rows = students.flatMap((student) => {
    const invoices = student.invoices.filter(
      (invoice) => getMonthFilter(invoice, today) === filter,
    );
    const [invoice] = invoices;
    if (!invoice) return [];
    const amountKRW = sumAmounts(invoices.map((listed) => getListedAmount(listed, filter)));
    return [{ ...student, invoice, invoiceCount: invoices.length, amountKRW }];
  });
  return isUnpaidFilter(filter)
    ? rows.sort((a, b) => a.invoice.dueOn.localeCompare(b.invoice.dueOn))
    : rows;
}
