import { isDeepStrictEqual } from "node:util";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulMonth, listMonths } from "../../../time/seoulTime.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import { recordLedgerEvents } from "./auditEvents.ts";
import { deleteFeeChangesAfter, upsertFeeChange } from "./entryQueries.ts";
import { getFeeInMonth, listFeeLines, listPeriodFeeLines } from "./feeRules.ts";
import type { FeeChange, FeeChangeBody } from "./feeSchemas.ts";
import { listEntryInvoices, saveInvoiceItems } from "./invoiceQueries.ts";
import { draftMonthlyInvoice, getTeachingPeriod } from "./invoiceRules.ts";
import { findCredit, getBillingEntry, prepareEntryChange } from "./issueService.ts";
import {
  getBilledAmount,
  isAdjusted,
  isFeeItem,
  isOneTimeItem,
  type BillingEntry,
  type LedgerInvoice,
} from "./ledger.ts";
import { listCreditItems } from "./reductionRules.ts";

/** An adjustment, or a payment of an unknown amount, was decided on the fee that the invoice has. */
function isFeeFixed({ items, amountKRW, balanceKRW }: LedgerInvoice): boolean {
  return isAdjusted(items) || (amountKRW === null && balanceKRW !== null);
}

/** Plans the new items of each month from `change.fromMonth` to the current one. */
async function planRepricing(
  { db, clock }: DatabaseContext,
  entry: BillingEntry,
  change: FeeChange,
) {
  const invoices = await listEntryInvoices(db, [entry.id]);
  const plans = [];
  const keptMonths = [];
  for (const month of listMonths(change.fromMonth, formatSeoulMonth(clock.now()))) {
    const invoice = invoices.find((candidate) => candidate.month === month);
    const lines = listPeriodFeeLines(change, invoice ?? getTeachingPeriod(entry, month));
    const previousItems = invoice?.items ?? [];
    const feeItems = previousItems.filter(isFeeItem);
    const previousLines = feeItems.map(({ kind, label, amountKRW }) => ({
      kind,
      label,
      amountKRW,
    }));
    const dates =
      feeItems.length > 0
        ? invoice
        : draftMonthlyInvoice({ ...entry, feeChanges: [change] }, month);
    if (!dates || isDeepStrictEqual(previousLines, lines)) continue;
    if (invoice && isFeeFixed(invoice)) {
      keptMonths.push(month);
      continue;
    }
    const credit = await findCredit(db, entry, { ...dates, items: lines });
    const items = [...lines, ...listCreditItems(credit)];
    plans.push({
      draft: { ...dates, items },
      removedItemIds: feeItems.map(({ id }) => id),
      summary: {
        month,
        previousKRW: getBilledAmount(previousItems),
        amountKRW: getBilledAmount([...previousItems.filter(isOneTimeItem), ...items]),
      },
    });
  }
  return { plans, keptMonths };
}

async function applyFeeChange(
  context: DatabaseContext,
  member: AcademyMember,
  entry: BillingEntry,
  change: FeeChange,
) {
  const { plans } = await planRepricing(context, entry, change);
  const drafts = plans.map(({ draft }) => draft);
  const removedItemIds = plans.flatMap((plan) => plan.removedItemIds);
  await upsertFeeChange(context.db, entry.id, change);
  await saveInvoiceItems(context.db, { drafts, removedItemIds }, context.clock.now());
  await recordLedgerEvents(
    context,
    member,
    plans.map(({ summary: { month, ...details } }) => ({
      action: "invoiceRepriced",
      invoice: { rosterEntryId: entry.id, studentName: entry.name, month },
      details,
    })),
  );
}

export async function listStudentFees(
  { db, clock }: DatabaseContext,
  accountId: string,
  rosterEntryId: string,
) {
  const entry = await getBillingEntry(db, accountId, rosterEntryId);
  const currentMonth = formatSeoulMonth(clock.now());
  const laterChanges = entry.feeChanges.filter(({ fromMonth }) => fromMonth > currentMonth);
  return {
    fees: [{ ...getFeeInMonth(entry, currentMonth), fromMonth: currentMonth }, ...laterChanges],
  };
}

export async function previewStudentFee(
  context: DatabaseContext,
  accountId: string,
  rosterEntryId: string,
  change: FeeChange,
) {
  const entry = await getBillingEntry(context.db, accountId, rosterEntryId);
  const { plans, keptMonths } = await planRepricing(context, entry, change);
  return { changedInvoices: plans.map(({ summary }) => summary), keptMonths };
}

/** Replaces the student's fee from `change.fromMonth` on, in issued invoices too. */
export async function saveStudentFee(
  context: DatabaseContext,
  member: AcademyMember,
  rosterEntryId: string,
  { expectedFees, ...change }: FeeChangeBody,
) {
  await lockRosterEntry(context.db, { ...member, rosterEntryId });
  const { fees } = await listStudentFees(context, member.accountId, rosterEntryId);
  if (expectedFees && !isDeepStrictEqual(expectedFees, fees)) {
    throw new ApiError(
      "studentFeeChanged",
      `expectedFees differs from the stored fees of rosterEntryId ${rosterEntryId}`,
    );
  }
  const entry = await prepareEntryChange(context, member.accountId, rosterEntryId);
  await deleteFeeChangesAfter(context.db, rosterEntryId, change.fromMonth);
  await applyFeeChange(context, member, entry, change);
  await recordLedgerEvents(context, member, [
    {
      action: "feeItemsChanged",
      invoice: { rosterEntryId, studentName: entry.name, month: change.fromMonth },
      details: {
        previousKRW: getBilledAmount(listFeeLines(getFeeInMonth(entry, change.fromMonth))),
        amountKRW: getBilledAmount(listFeeLines(change)),
      },
    },
  ]);
}

/**
 * Changes the tuition from the next invoice on. A first amount also fills in the current month's
 * unknown one. `entry` is the result of `prepareEntryChange`.
 */
export async function changeTuition(
  context: DatabaseContext,
  member: AcademyMember,
  entry: BillingEntry,
  tuitionKRW: number | null,
) {
  const currentMonth = formatSeoulMonth(context.clock.now());
  const isFirstAmount = getFeeInMonth(entry, currentMonth).tuitionKRW === null;
  for (const fromMonth of [...(isFirstAmount ? [currentMonth] : []), entry.nextInvoiceMonth]) {
    const { items } = getFeeInMonth(entry, fromMonth);
    await applyFeeChange(context, member, entry, { fromMonth, tuitionKRW, items });
  }
}
