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

export type DescribedInvoice = Invoice & { isAccountClosed?: boolean };

const STATUS_TONES = {
  paid: "success",
  waived: "secondary",
  void: "neutral",
  refundDue: "accent",
} as const;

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

/** True while a payment or a refund is due. */
export function hasBalance({ balanceKRW }: Invoice): boolean {
  return balanceKRW !== 0;
}

export function sumKnownBalances(invoices: Invoice[]): number {
  return sumBy(invoices, ({ balanceKRW }) => balanceKRW ?? 0);
}

/** Null when any amount is unknown. */
export function sumAmounts(amounts: (number | null)[]): number | null {
  return amounts.includes(null) ? null : sumBy(amounts, (amountKRW) => amountKRW ?? 0);
}

/** What is still to pay or to refund, or else what was billed. */
export function getHeadlineAmount({ amountKRW, balanceKRW }: Invoice): number | null {
  if (balanceKRW === null) return null;
  return balanceKRW === 0 ? amountKRW : Math.abs(balanceKRW);
}

/** The payment or the refund that clears the balance. */
export function buildFullPayment(invoice: Invoice): Schemas["NewPayment"] {
  return {
    invoiceId: invoice.id,
    expectedBalanceKRW: invoice.balanceKRW,
    kind: invoice.status === "refundDue" ? "refund" : "payment",
    amountKRW: getHeadlineAmount(invoice),
    method: null,
  };
}

export function isRemindedOn(
  { lastReminderAt }: Pick<RosterEntry, "lastReminderAt">,
  date: string,
): boolean {
  return lastReminderAt !== null && getSeoulDate(lastReminderAt) === date;
}

export function formatFee(amountKRW: number | null): string {
  return amountKRW === null ? t("billing.noAmount") : formatMoney(amountKRW);
}

/** Returns "1월", with the year when it is not that of `today`. */
export function formatInvoiceMonth(
  { month }: Pick<Invoice, "month">,
  today = getSeoulDate(),
): string {
  return formatDate(month, month.slice(0, 4) === today.slice(0, 4) ? "month" : "shortYearMonth");
}

export function describeInvoice(invoice: DescribedInvoice, today = getSeoulDate()): PaymentState {
  const { status } = invoice;
  if (status !== "unpaid")
    return { label: t(`billing.status.${status}`), tone: STATUS_TONES[status] };
  // A closed account records no later payment, so the invoice may well be paid.
  if (invoice.isAccountClosed) return { label: t("billing.tag.accountClosed"), tone: "neutral" };

  const count = differenceInCalendarDays(parseISO(invoice.dueOn), parseISO(today));
  if (count > 0) return { label: t("billing.tag.upcoming", { count }), tone: "neutral" };
  if (count === 0) return { label: t("billing.tag.dueToday"), tone: "warning" };
  return { label: t("billing.tag.overdue", { count: -count }), tone: "danger" };
}

/** An earlier unpaid month takes precedence over the current one. Null without any invoice. */
export function describePayments(
  { invoices, lastReminderAt }: RosterEntry,
  today: string,
): PaymentState | null {
  const invoice = invoices.find(isUnpaid) ?? invoices.find(hasBalance) ?? invoices.at(-1);
  if (!invoice) return null;
  if (isUnpaid(invoice) && isRemindedOn({ lastReminderAt }, today)) {
    return { label: t("billing.tag.remindedToday"), tone: "primary" };
  }
  const count = invoices.filter((other) => isOverdue(other, today)).length;
  if (count > 1) return { label: t("billing.tag.overdueMonths", { count }), tone: "danger" };
  return describeInvoice(invoice, today);
}

export function listOldestUnpaidInvoices(entries: RosterEntry[]) {
  return entries.flatMap((entry) => {
    const invoice = entry.invoices.find(isUnpaid);
    return invoice ? [{ entry, invoice }] : [];
  });
}
