import { isDeepStrictEqual } from "node:util";
import { sumBy } from "../../../collections.ts";
import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import {
  formatSeoulDate,
  formatSeoulMonth,
  listMonths,
  shiftDate,
} from "../../../time/seoulTime.ts";
import type { StatusChange } from "../rosterEntries/schemas.ts";
import { recordLedgerEvents } from "./auditEvents.ts";
import type { SettledInvoice, Settlement } from "./feeSchemas.ts";
import { listEntryInvoices, saveInvoiceItems } from "./invoiceQueries.ts";
import { draftMonthlyInvoice, getTeachingPeriod, listActiveDates } from "./invoiceRules.ts";
import { findCredit, getBillingEntry } from "./issueService.ts";
import {
  getBilledAmount,
  isFeeItem,
  isSettlementItem,
  sumKnownAmounts,
  type BillingEntry,
  type InvoiceDraft,
  type LedgerInvoice,
  type StoredItem,
} from "./ledger.ts";
import { getRefundDeadline, listCreditItems, listVoidItems } from "./reductionRules.ts";
import { findProrationChange, postponeDueDates, type EntryChange } from "./startDateChanges.ts";

/** A change to the days on which a student is active. */
interface DateChange extends EntryChange {
  fromDate: string;
}

type Addition = Pick<SettledInvoice, "action" | "working"> & {
  draft: InvoiceDraft;
  replacedItemId?: string;
};

/** Decides the items that replace the settlement items and an outdated proration of `month`. */
async function planAddition(
  db: Database,
  change: DateChange,
  month: string,
  invoice?: LedgerInvoice,
): Promise<Addition | null> {
  const { after, fromDate } = change;
  if (invoice && listActiveDates(after, invoice).length === 0) {
    const items = listVoidItems(invoice, shiftDate(fromDate, -1));
    return { action: "void", working: null, draft: { ...invoice, items } };
  }
  const isBilled = invoice?.items.some(isFeeItem) === true;
  const feeInvoice = isBilled ? invoice : draftMonthlyInvoice(after, month);
  if (!feeInvoice) return null;
  const proration = invoice && (await findProrationChange(db, change, invoice));
  const working = await findCredit(db, after, {
    ...feeInvoice,
    items: proration?.items ?? feeInvoice.items,
  });
  const items = [
    ...(isBilled ? [] : feeInvoice.items),
    ...(proration?.addedItems ?? []),
    ...listCreditItems(working),
  ];
  return {
    action: working ? "credit" : "bill",
    working,
    draft: { ...feeInvoice, items },
    replacedItemId: proration?.replacedItemId,
  };
}

function buildPlan({ draft, replacedItemId, ...addition }: Addition, invoice?: LedgerInvoice) {
  const previousItems = invoice?.items ?? [];
  const isReplaced = (item: StoredItem) => isSettlementItem(item) || item.id === replacedItemId;
  const items = [...previousItems.filter((item) => !isReplaced(item)), ...draft.items];
  const paidKRW = invoice ? invoice.receivedKRW - invoice.refundedKRW : 0;
  const summary: SettledInvoice = {
    ...addition,
    month: draft.month,
    previousKRW: getBilledAmount(previousItems),
    amountKRW: getBilledAmount(items),
    paidKRW,
  };
  const removedItemIds = previousItems.filter(isReplaced).map(({ id }) => id);
  return { draft, removedItemIds, summary, balanceKRW: sumKnownAmounts(items) - paidKRW };
}

/** Plans each month up to the current one whose active days the change alters. */
async function planSettlement(
  { db, clock }: DatabaseContext,
  change: DateChange,
  invoices: LedgerInvoice[],
) {
  const { before, after } = change;
  const plans = [];
  const months = new Set([
    ...invoices.map(({ month }) => month),
    ...listMonths(after.addedMonth, formatSeoulMonth(clock.now())),
  ]);
  for (const month of [...months].sort()) {
    const invoice = invoices.find((candidate) => candidate.month === month);
    const period = invoice ?? getTeachingPeriod(after, month);
    if (isDeepStrictEqual(listActiveDates(before, period), listActiveDates(after, period)))
      continue;
    const addition = await planAddition(db, change, month, invoice);
    if (addition) plans.push(buildPlan(addition, invoice));
  }
  return plans;
}

/** What `settleInvoices` would do after `statusChange`, which replaces each change from its date on. */
export async function previewSettlement(
  context: DatabaseContext,
  accountId: string,
  { rosterEntryId, ...statusChange }: StatusChange & { rosterEntryId: string },
): Promise<Settlement> {
  const { fromDate } = statusChange;
  const before = await getBillingEntry(context.db, accountId, rosterEntryId);
  const earlierChanges = before.statusChanges.filter((change) => change.fromDate < fromDate);
  const after = { ...before, statusChanges: [...earlierChanges, statusChange] };
  const invoices = await listEntryInvoices(context.db, [rosterEntryId]);
  const plans = await planSettlement(context, { before, after, fromDate }, invoices);

  const summaries = plans.map(({ summary }) => summary);
  const otherInvoices = invoices.filter(
    ({ month }) => !summaries.some((summary) => summary.month === month),
  );
  const balances = [...plans, ...otherInvoices].map(({ balanceKRW }) => balanceKRW ?? 0);
  return {
    invoices: summaries,
    refundKRW: sumBy(balances, (balanceKRW) => Math.max(0, -balanceKRW)),
    owedKRW: sumBy(balances, (balanceKRW) => Math.max(0, balanceKRW)),
    hasUnknownAmount:
      summaries.some(({ amountKRW }) => amountKRW === null) ||
      otherInvoices.some(({ balanceKRW }) => balanceKRW === null),
    refundDueOn: getRefundDeadline(shiftDate(fromDate, -1)),
  };
}

function listChangedInvoices(plans: { summary: SettledInvoice }[]) {
  return plans
    .map(({ summary: { month, previousKRW, amountKRW } }) => ({ month, previousKRW, amountKRW }))
    .filter(({ previousKRW, amountKRW }) => amountKRW !== previousKRW);
}

/** The amounts that `settleInvoices` would change after the enrollment date became `enrolledOn`. */
export async function previewEnrollmentDate(
  context: DatabaseContext,
  accountId: string,
  { rosterEntryId, enrolledOn }: { rosterEntryId: string; enrolledOn: string },
) {
  const before = await getBillingEntry(context.db, accountId, rosterEntryId);
  const after = { ...before, enrolledOn };
  const fromDate = formatSeoulDate(context.clock.now());
  const invoices = await listEntryInvoices(context.db, [rosterEntryId]);
  const plans = await planSettlement(context, { before, after, fromDate }, invoices);
  return { changedInvoices: listChangedInvoices(plans), keptMonths: [] };
}

/**
 * Voids, credits or bills invoices after a locked entry's statuses or enrollment date changed from
 * `fromDate`. `before` is the result of `prepareEntryChange`.
 */
export async function settleInvoices(
  context: DatabaseContext,
  member: AcademyMember,
  before: BillingEntry,
  fromDate: string,
) {
  const { db, clock } = context;
  const after = await getBillingEntry(db, member.accountId, before.id);
  const invoices = await listEntryInvoices(db, [before.id]);
  const plans = await planSettlement(context, { before, after, fromDate }, invoices);
  const drafts = plans.map(({ draft }) => draft);
  const removedItemIds = plans.flatMap((plan) => plan.removedItemIds);
  await saveInvoiceItems(db, { drafts, removedItemIds }, clock.now());
  await postponeDueDates(db, { before, after }, invoices);

  await recordLedgerEvents(
    context,
    member,
    listChangedInvoices(plans).map(({ month, previousKRW, amountKRW }) => ({
      action: "invoiceSettled",
      invoice: { rosterEntryId: after.id, studentName: after.name, month },
      details: { previousKRW, amountKRW },
    })),
  );
}
