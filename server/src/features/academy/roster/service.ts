import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulMonth } from "../../../time/seoulTime.ts";
import { restartInvoices, storeInvoices, updateInvoiceStatus } from "../payments/invoiceQueries.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import {
  findRosterEntryDetail,
  insertRosterEntries,
  lockRosterSize,
  replaceRosterClasses,
  updateRosterEntry,
} from "./queries.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import type { NewRosterEntry, RosterEntryEdit } from "./schemas.ts";

export async function getRosterEntryDetail({ db, clock }: Context, key: RosterEntryKey) {
  const detail = await findRosterEntryDetail(db, key, clock.now());
  if (!detail) throw createRosterEntryNotFoundError(key);
  return detail;
}

async function recordPaidMonths(
  db: Database,
  academyId: string,
  entries: NewRosterEntry[],
  now: Date,
) {
  const invoices = entries.flatMap(({ id, paidMonth }) =>
    paidMonth ? [{ rosterEntryId: id, month: paidMonth }] : [],
  );
  if (invoices.length === 0) return;

  const rosterEntryIds = invoices.map(({ rosterEntryId }) => rosterEntryId);
  await storeInvoices(db, rosterEntryIds, formatSeoulMonth(now));
  await updateInvoiceStatus(db, academyId, { invoices, status: "paid" }, now);
}

export async function addRosterEntries(
  { db, clock }: Context,
  academyId: string,
  entries: NewRosterEntry[],
) {
  if ((await lockRosterSize(db, academyId)) + entries.length > MAX_ROSTER_SIZE) {
    throw new ApiError("rosterFull", `a roster can have ${MAX_ROSTER_SIZE} entries`);
  }
  const rowCount = await insertRosterEntries(db, academyId, entries, clock.now());
  if (rowCount !== entries.length) {
    throw new ApiError("rosterEntryExists", `${entries.length - rowCount} entry ids are taken`);
  }
  await replaceRosterClasses(db, academyId, entries);
  await recordPaidMonths(db, academyId, entries, clock.now());
}

/** A new amount or payment day applies from the current month, unless that invoice is settled. */
export async function editRosterEntry(
  { db, clock }: Context,
  academyId: string,
  entry: RosterEntryEdit,
) {
  await lockRosterEntry(db, { academyId, rosterEntryId: entry.id });
  const currentMonth = formatSeoulMonth(clock.now());
  await storeInvoices(db, [entry.id], currentMonth);

  await updateRosterEntry(db, academyId, entry);
  await replaceRosterClasses(db, academyId, [entry]);
  if (entry.status === "active") await restartInvoices(db, entry.id, currentMonth);
}
