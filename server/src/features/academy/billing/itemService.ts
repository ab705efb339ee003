import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate, getDayInMonth, shiftDate } from "../../../time/seoulTime.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import { buildItemEvent, recordLedgerEvents } from "./auditEvents.ts";
import { listBillingEntries } from "./entryQueries.ts";
import { createInvoiceNotFoundError, requireBalance } from "./errors.ts";
import {
  listEntryInvoices,
  lockInvoices,
  postponeSettledInvoices,
  saveInvoiceItems,
} from "./invoiceQueries.ts";
import { getTeachingPeriod } from "./invoiceRules.ts";
import { issueDueInvoices } from "./issueService.ts";
import { listRemovableItems, sumKnownAmounts, type InvoiceDraft } from "./ledger.ts";
import { findProrationOffer } from "./readService.ts";
import { buildProrationItem } from "./reductionRules.ts";
import type { NewCharge, NewWaiver } from "./requestSchemas.ts";
import type { InvoiceLine } from "./schemas.ts";

const CHARGE_DUE_DAYS = 7;

async function lockInvoice(db: Database, accountId: string, invoiceId: string) {
  const [invoice] = await lockInvoices(db, accountId, [invoiceId]);
  if (!invoice) throw createInvoiceNotFoundError(invoiceId);
  return invoice;
}

async function addItem(
  context: DatabaseContext,
  member: AcademyMember,
  invoices: (Omit<InvoiceDraft, "items"> & { studentName: string })[],
  item: InvoiceLine,
) {
  const drafts = invoices.map((invoice) => ({ ...invoice, items: [item] }));
  await saveInvoiceItems(context.db, { drafts }, context.clock.now());
  const events = invoices.map((invoice) => buildItemEvent("invoiceItemAdded", invoice, item));
  await recordLedgerEvents(context, member, events);
}

/** Omits each student whose invoice has this charge, so that two members cannot both add it. */
async function listUnchargedIds(db: Database, { rosterEntryIds, month, ...charge }: NewCharge) {
  const isSameCharge = ({ kind, label, amountKRW }: InvoiceLine) =>
    isDeepStrictEqual({ kind, label, amountKRW }, charge);
  const chargedIds = (await listEntryInvoices(db, rosterEntryIds))
    .filter((invoice) => invoice.month === month && invoice.items.some(isSameCharge))
    .map(({ rosterEntryId }) => rosterEntryId);
  return rosterEntryIds.filter((id) => !chargedIds.includes(id));
}

/** Adds a one-time charge, or arrears from before the app, to each student's invoice of `month`. */
export async function addCharge(
  context: DatabaseContext,
  member: AcademyMember,
  charge: NewCharge,
) {
  const { rosterEntryIds, month, ...item } = charge;
  const { db, clock } = context;
  const today = formatSeoulDate(clock.now());
  if (month > today.slice(0, 7)) {
    throw new ApiError(
      "billingDateInFuture",
      `month must not be after ${today}, received ${month}`,
    );
  }
  const { length: entryCount } = await lockRosterEntries(db, member, rosterEntryIds);
  if (entryCount !== rosterEntryIds.length) {
    throw new ApiError(
      "notFound",
      `expected ${rosterEntryIds.length} roster entries, found ${entryCount}`,
    );
  }
  await issueDueInvoices(context, rosterEntryIds);

  const unchargedIds = await listUnchargedIds(db, charge);
  if (unchargedIds.length === 0) {
    throw new ApiError("chargeExists", `each invoice of month ${month} has an equal ${item.kind}`);
  }
  const chargeDueOn = shiftDate(today, CHARGE_DUE_DAYS);
  if (item.kind === "charge")
    await postponeSettledInvoices(db, unchargedIds, { month, dueOn: chargeDueOn });
  const invoices = (await listBillingEntries(db, unchargedIds)).map((entry) => ({
    rosterEntryId: entry.id,
    studentName: entry.name,
    month,
    dueOn: item.kind === "charge" ? chargeDueOn : getDayInMonth(month, entry.paymentDay),
    ...getTeachingPeriod(entry, month),
  }));
  await addItem(context, member, invoices, item);
}

/** Waiving more than the balance leaves a refund due. */
export async function waiveInvoice(
  context: DatabaseContext,
  member: AcademyMember,
  invoiceId: string,
  { expectedBalanceKRW, label, amountKRW }: NewWaiver,
) {
  const invoice = await lockInvoice(context.db, member.accountId, invoiceId);
  requireBalance(invoice, expectedBalanceKRW);
  const billedKRW = sumKnownAmounts(invoice.items);
  if (amountKRW === null ? invoice.balanceKRW !== null : amountKRW > billedKRW) {
    throw new ApiError(
      "amountExceedsInvoice",
      `amountKRW must be at most ${billedKRW}, received ${String(amountKRW)}`,
    );
  }
  await addItem(context, member, [invoice], {
    kind: "waiver",
    label,
    amountKRW: amountKRW === null ? null : -amountKRW,
  });
}

export async function prorateInvoice(
  context: DatabaseContext,
  member: AcademyMember,
  invoiceId: string,
  reductionKRW: number,
) {
  const invoice = await lockInvoice(context.db, member.accountId, invoiceId);
  const offer = await findProrationOffer(context.db, member.accountId, invoice);
  if (offer?.reductionKRW !== reductionKRW) {
    throw new ApiError(
      "invoiceChanged",
      `invoiceId ${invoiceId} has no offer of reductionKRW ${reductionKRW}`,
    );
  }
  await addItem(context, member, [invoice], buildProrationItem(offer));
}

export async function removeInvoiceItem(
  context: DatabaseContext,
  member: AcademyMember,
  invoiceId: string,
  itemId: string,
) {
  const invoice = await lockInvoice(context.db, member.accountId, invoiceId);
  const item = listRemovableItems(invoice.items).find(({ id }) => id === itemId);
  if (!item) throw new ApiError("invoiceChanged", `itemId ${itemId} is not a removable item`);
  await saveInvoiceItems(context.db, { drafts: [], removedItemIds: [itemId] }, context.clock.now());
  await recordLedgerEvents(context, member, [buildItemEvent("invoiceItemRemoved", invoice, item)]);
}
