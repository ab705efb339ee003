import { isDeepStrictEqual } from "node:util";
import type { Context } from "../../../dependencies.ts";
import { hasPermission, type AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulMonth } from "../../../time/seoulTime.ts";
import type { AuditEvent } from "../../identity/audit/events.ts";
import { recordAuditEvent, recordAuditEvents } from "../../identity/audit/queries.ts";
import { restartInvoices, storeInvoices } from "../payments/invoiceQueries.ts";
import { applyInvoiceStatus } from "../payments/service.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import type { LockedEntry } from "../rosterEntries/queries.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import { notifyLinkedFamily } from "../rosterLinks/notifyLinkedFamily.ts";
import { unlinkAsMember } from "../rosterLinks/unlinkService.ts";
import {
  deleteRosterEntry,
  findRosterEntryDetail,
  getRoster,
  insertRosterEntries,
  lockRosterSize,
  replaceRosterClasses,
  updateRosterEntry,
} from "./queries.ts";
import type { NewRosterEntry, Roster, RosterEntryChanges, RosterEntryEdit } from "./schemas.ts";

const HIDDEN_BILLING_FIELDS = {
  paymentDay: null,
  amountKRW: null,
  lastReminderAt: null,
  invoices: [],
};

export async function getMemberRoster(
  { db, clock }: Context,
  member: AcademyMember,
): Promise<Roster> {
  const roster = await getRoster(db, member, clock.now());
  if (hasPermission(member.role, "manageBilling")) return roster;
  return {
    ...roster,
    entries: roster.entries.map((entry) => ({ ...entry, ...HIDDEN_BILLING_FIELDS })),
  };
}

export async function getRosterEntryDetail(
  { db, clock }: Context,
  member: AcademyMember,
  rosterEntryId: string,
) {
  const detail = await findRosterEntryDetail(db, { ...member, rosterEntryId }, clock.now());
  if (!detail) throw createRosterEntryNotFoundError({ rosterEntryId });
  return hasPermission(member.role, "manageBilling") ? detail : { ...detail, invoices: [] };
}

/** The fields that decide an entry's invoices. */
function getFeeFields({ status, paymentDay, amountKRW }: LockedEntry | RosterEntryEdit) {
  return { status, paymentDay, amountKRW };
}

function buildFeeEvent(
  action: AuditEvent["action"],
  { accountId }: AcademyMember,
  entry: LockedEntry | RosterEntryEdit,
) {
  return {
    action,
    accountId,
    subjectId: entry.id,
    subjectName: entry.name,
    details: getFeeFields(entry),
  };
}

async function recordPaidMonths(
  context: Context,
  member: AcademyMember,
  entries: NewRosterEntry[],
) {
  const invoices = entries.flatMap(({ id, paidMonth }) =>
    paidMonth ? [{ rosterEntryId: id, month: paidMonth }] : [],
  );
  if (invoices.length === 0) return;
  const rosterEntryIds = invoices.map(({ rosterEntryId }) => rosterEntryId);
  await storeInvoices(context.db, rosterEntryIds, formatSeoulMonth(context.clock.now()));
  await applyInvoiceStatus(context, member, { invoices, status: "paid" });
}

export async function addRosterEntries(
  context: Context,
  member: AcademyMember,
  entries: NewRosterEntry[],
) {
  const { db, clock } = context;
  if ((await lockRosterSize(db, member.accountId)) + entries.length > MAX_ROSTER_SIZE) {
    throw new ApiError("rosterFull", `a roster can have ${MAX_ROSTER_SIZE} entries`);
  }
  const rowCount = await insertRosterEntries(db, member.accountId, entries, clock.now());
  if (rowCount !== entries.length) {
    throw new ApiError("rosterEntryExists", `${entries.length - rowCount} entry ids are taken`);
  }
  await replaceRosterClasses(db, member.accountId, entries);
  const events = entries.map((entry) => buildFeeEvent("rosterEntryAdded", member, entry));
  await recordAuditEvents(context, member, events);
  await recordPaidMonths(context, member, entries);
}

/** A new amount or payment day applies from the current month, unless that invoice is settled. */
export async function editRosterEntry(
  context: Context,
  member: AcademyMember,
  { id, classIds, ...changes }: RosterEntryChanges & { id: string },
) {
  const { db, clock } = context;
  const storedEntry = await lockRosterEntry(db, { ...member, rosterEntryId: id });
  const entry = { ...storedEntry, ...changes };
  const currentMonth = formatSeoulMonth(clock.now());
  await storeInvoices(db, [id], currentMonth);
  await updateRosterEntry(db, member.accountId, entry);
  if (classIds) await replaceRosterClasses(db, member.accountId, [{ id, classIds }]);
  if (entry.status === "active") await restartInvoices(db, id, currentMonth);

  const { childId, status } = entry;
  if (childId && status !== storedEntry.status) {
    await notifyLinkedFamily(context, { childId, academyId: member.academyId }, status);
  }

  const previous = getFeeFields(storedEntry);
  const event = buildFeeEvent("feeChanged", member, entry);
  if (!isDeepStrictEqual(previous, event.details)) {
    await recordAuditEvent(context, member, { ...event, details: { ...event.details, previous } });
  }
}

export async function removeRosterEntry(
  context: Context,
  member: AcademyMember,
  rosterEntryId: string,
) {
  const key = { ...member, rosterEntryId };
  const entry = await lockRosterEntry(context.db, key);
  await unlinkAsMember(context, member, rosterEntryId);
  await deleteRosterEntry(context.db, key);
  await recordAuditEvent(context, member, buildFeeEvent("rosterEntryDeleted", member, entry));
}
