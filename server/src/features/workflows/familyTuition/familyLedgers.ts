import { groupItems } from "../../../collections.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulMonth, shiftMonth } from "../../../time/seoulTime.ts";
import {
  listFamilyBillingEntries,
  type FamilyBillingEntry,
} from "../../academy/billing/entryQueries.ts";
import { listFamilyInvoices } from "../../academy/billing/invoiceQueries.ts";
import type { LedgerInvoice } from "../../academy/billing/ledger.ts";

/** A child's entry at a linked academy. */
export interface FamilyLedger {
  entry: FamilyBillingEntry;
  /** Those with a balance, and the settled ones from last month on. Oldest first. */
  invoices: LedgerInvoice[];
}

export async function listFamilyLedgers(
  { db, clock }: DatabaseContext,
  childIds: string[],
): Promise<FamilyLedger[]> {
  const entries = await listFamilyBillingEntries(db, childIds);
  if (entries.length === 0) return [];
  const lastMonth = shiftMonth(formatSeoulMonth(clock.now()), -1);
  const invoices = await listFamilyInvoices(db, childIds, lastMonth);
  const invoicesByEntryId = groupItems(invoices, ({ rosterEntryId }) => rosterEntryId);
  return entries.map((entry) => ({ entry, invoices: invoicesByEntryId.get(entry.id) ?? [] }));
}
