import { randomUUID } from "node:crypto";
import { groupItems } from "../../../collections.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { recordLedgerEvents, type LedgerEvent } from "./auditEvents.ts";
import { createInvoiceNotFoundError, requireBalance } from "./errors.ts";
import { listEntryInvoices, lockInvoices } from "./invoiceQueries.ts";
import { sumKnownAmounts } from "./ledger.ts";
import { insertPayments, insertReversals, listPayments } from "./paymentQueries.ts";
import type { NewPayment } from "./requestSchemas.ts";
import type { Invoice } from "./schemas.ts";
import { reserveReceiptNumbers } from "./settingsQueries.ts";

/** An unknown balance takes only a payment of an unknown amount. */
function isWithinBalance({ kind, amountKRW }: NewPayment, balanceKRW: number | null): boolean {
  if (amountKRW === null || balanceKRW === null)
    return kind === "payment" && amountKRW === balanceKRW;
  return amountKRW <= (kind === "payment" ? balanceKRW : -balanceKRW);
}

function validatePayment(payment: NewPayment, invoice: Invoice, today: string): void {
  requireBalance(invoice, payment.expectedBalanceKRW);
  if (!isWithinBalance(payment, invoice.balanceKRW)) {
    throw new ApiError(
      "amountExceedsInvoice",
      `a ${payment.kind} of amountKRW ${String(payment.amountKRW)} does not fit balanceKRW ${String(invoice.balanceKRW)}`,
    );
  }
  if (payment.paidOn && payment.paidOn > today) {
    throw new ApiError(
      "billingDateInFuture",
      `paidOn must be at most ${today}, received ${payment.paidOn}`,
    );
  }
}

/** Records all of `payments`, each for a different invoice, or none. */
export async function recordPayments(
  context: DatabaseContext,
  member: AcademyMember,
  payments: NewPayment[],
) {
  const { db, clock } = context;
  const today = formatSeoulDate(clock.now());
  const invoices = await lockInvoices(
    db,
    member.accountId,
    payments.map(({ invoiceId }) => invoiceId),
  );
  const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
  const events: LedgerEvent[] = [];
  for (const payment of payments) {
    const invoice = invoicesById.get(payment.invoiceId);
    if (!invoice) throw createInvoiceNotFoundError(payment.invoiceId);
    validatePayment(payment, invoice, today);
    events.push({
      action: `${payment.kind}Recorded`,
      invoice,
      details: { amountKRW: payment.amountKRW },
    });
  }

  const receiptCount = payments.filter(({ kind }) => kind === "payment").length;
  let nextReceiptNumber = await reserveReceiptNumbers(db, member.accountId, receiptCount);
  const rows = payments.map((payment) => ({
    ...payment,
    id: randomUUID(),
    paidOn: payment.paidOn ?? today,
    receiptNumber: payment.kind === "payment" ? nextReceiptNumber++ : null,
  }));
  await insertPayments(db, member, rows, clock.now());
  await recordLedgerEvents(context, member, events);
  return { paymentIds: rows.map(({ id }) => id) };
}

export function buildFullPayment({ id, balanceKRW }: Invoice): NewPayment {
  return {
    invoiceId: id,
    kind: "payment",
    amountKRW: balanceKRW,
    expectedBalanceKRW: balanceKRW,
    method: null,
  };
}

/** Records the month that each new entry had paid before it was added. */
export async function recordPaidMonths(
  context: DatabaseContext,
  member: AcademyMember,
  entries: { id: string; paidMonth?: string }[],
) {
  const monthsById = new Map(
    entries.flatMap(({ id, paidMonth }) => (paidMonth ? [[id, paidMonth]] : [])),
  );
  const payments = (await listEntryInvoices(context.db, [...monthsById.keys()]))
    .filter(({ rosterEntryId, month }) => month === monthsById.get(rosterEntryId))
    .map(buildFullPayment);
  if (payments.length > 0) await recordPayments(context, member, payments);
}

/** A payment or a refund that is already reversed stays so. */
export async function reversePayments(
  context: DatabaseContext,
  member: AcademyMember,
  paymentIds: string[],
) {
  const { db, clock } = context;
  const invoiceIds = (await listPayments(db, member.accountId, paymentIds)).map(
    ({ invoiceId }) => invoiceId,
  );
  if (invoiceIds.length !== paymentIds.length) {
    throw new ApiError(
      "notFound",
      `expected ${paymentIds.length} payments, found ${invoiceIds.length}`,
    );
  }
  const invoices = await lockInvoices(db, member.accountId, invoiceIds);
  // Read again under the lock, which a concurrent reversal held.
  const payments = (await listPayments(db, member.accountId, paymentIds)).filter(
    ({ isReversed }) => !isReversed,
  );
  const paymentsByInvoiceId = groupItems(payments, ({ invoiceId }) => invoiceId);

  const events: LedgerEvent[] = [];
  for (const invoice of invoices) {
    const reversed = paymentsByInvoiceId.get(invoice.id) ?? [];
    const sumReversed = (kind: NewPayment["kind"]) =>
      sumKnownAmounts(reversed.filter((payment) => payment.kind === kind));
    if (
      invoice.receivedKRW - sumReversed("payment") <
      invoice.refundedKRW - sumReversed("refund")
    ) {
      throw new ApiError(
        "paymentRefunded",
        `invoiceId ${invoice.id} has refundedKRW ${invoice.refundedKRW}`,
      );
    }
    for (const { kind, amountKRW } of reversed) {
      events.push({ action: `${kind}Reversed`, invoice, details: { amountKRW } });
    }
  }
  await insertReversals(
    db,
    member,
    payments.map(({ id }) => id),
    clock.now(),
  );
  await recordLedgerEvents(context, member, events);
}
