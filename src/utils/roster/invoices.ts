import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { Tone } from "../../constants/theme";
import type { RosterEntry, RosterEntryValues } from "../../types/roster";
import { sumBy } from "../collections";
import { formatDate, getSeoulDate } from "../dates";
import { formatMoney } from "../money";

type Invoice = Schemas["Invoice"];

interface PaymentState {
  label: string;
  tone: Tone;
}

export function isUnpaid(invoice: Invoice): boolean {
  return invoice.status === "unpaid";
}

export function isOverdue(invoice: Invoice, today: string): boolean {
  return isUnpaid(invoice) && invoice.dueOn < today;
}

/** False for a student who gets no invoice. `today` is YYYY-MM-DD. */
export function hasPaymentDayPassed(
  { status, amountKRW, paymentDay }: Pick<RosterEntryValues, "status" | "amountKRW" | "paymentDay">,
  today: string,
): boolean {
  return status === "active" && amountKRW !== 0 && paymentDay < Number(today.slice(-2));
}

export function sumInvoices(invoices: Invoice[]): number {
  return sumBy(invoices, ({ amountKRW }) => amountKRW ?? 0);
}

export function formatFee(amountKRW: number | null): string {
  return amountKRW === null ? t("payments.noAmount") : formatMoney(amountKRW);
}

/** Returns "1월", with the year when it is not that of `today`. */
export function formatInvoiceMonth({ month }: Invoice, today = getSeoulDate()): string {
  return formatDate(month, month.slice(0, 4) === today.slice(0, 4) ? "month" : "yearMonth");
}

export function describeInvoice(invoice: Invoice, today = getSeoulDate()): PaymentState {
  if (invoice.status === "paid") return { label: t("payments.status.paid"), tone: "success" };
  if (invoice.status === "waived") return { label: t("payments.status.waived"), tone: "secondary" };

  const count = differenceInCalendarDays(parseISO(invoice.dueOn), parseISO(today));
  if (count > 0) return { label: t("payments.tag.upcoming", { count }), tone: "neutral" };
  if (count === 0) return { label: t("payments.tag.dueToday"), tone: "warning" };
  return { label: t("payments.tag.overdue", { count: -count }), tone: "danger" };
}

/** An earlier unpaid month takes precedence over the current one. Null without any invoice. */
export function describePayments(
  { invoices, lastReminderAt }: RosterEntry,
  today: string,
): PaymentState | null {
  const invoice = invoices.find(isUnpaid) ?? invoices.at(-1);
  if (!invoice) return null;
  if (isUnpaid(invoice) && lastReminderAt !== null && getSeoulDate(lastReminderAt) === today) {
    return { label: t("payments.tag.remindedToday"), tone: "primary" };
  }
  const count = invoices.filter((other) => isOverdue(other, today)).length;
  if (count > 1) return { label: t("payments.tag.overdueMonths", { count }), tone: "danger" };
  return describeInvoice(invoice, today);
}

/** The key of each entry's oldest unpaid invoice. */
export function listOldestUnpaidInvoices(entries: RosterEntry[]) {
  return entries.flatMap(({ id, invoices }) => {
    const invoice = invoices.find(isUnpaid);
    return invoice ? [{ rosterEntryId: id, month: invoice.month }] : [];
  });
}
