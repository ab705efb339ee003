import { isDeepStrictEqual } from "node:util";
import type { Context } from "../../../dependencies.ts";
import { hasPermission, type AcademyMember } from "../../../domain/academyRoles.ts";
import { getGradeOnDate, getSchoolYear } from "../../../domain/schoolGrade.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { AuditEvent } from "../../identity/audit/events.ts";
import { recordAuditEvent, recordAuditEvents } from "../../identity/audit/queries.ts";
import { hasPayments } from "../billing/entryQueries.ts";
import { changeTuition } from "../billing/feeService.ts";
import { issueDueInvoices, prepareEntryChange } from "../billing/issueService.ts";
import { recordPaidMonths } from "../billing/paymentService.ts";
import { countRetainedEntries } from "../billing/retentionQueries.ts";
import { settleInvoices } from "../billing/settlementService.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { MAX_RETAINED_ENTRY_COUNT, MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import type { LockedEntry } from "../rosterEntries/queries.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import { unlinkAsMember } from "../rosterLinks/unlinkService.ts";
import { insertMemberships } from "./classQueries.ts";
import { changeRosterClasses } from "./classService.ts";
import {
  deleteRosterEntry,
  findRosterEntryDetail,
  getRoster,
  getStoredFields,
  insertRosterEntries,
  lockRosterSize,
  updateRosterEntry,
  type RosterRow,
} from "./queries.ts";
import type { NewRosterEntry, Roster, RosterEntry, RosterEntryChanges } from "./schemas.ts";
import { insertStatusChanges } from "./statusQueries.ts";
import { changeRosterStatus } from "./statusService.ts";

const HIDDEN_BILLING_FIELDS = {
  paymentDay: null,
  amountKRW: null,
  lastReminderAt: null,
  invoices: [],
};

function advanceGrade({ gradeSchoolYear, ...entry }: RosterRow, today: string): RosterEntry {
  if (!entry.grade) return { ...entry, needsGradeConfirmation: false };
  const { grade, needsConfirmation } = getGradeOnDate(entry.grade, gradeSchoolYear, today);
  return {
    ...entry,
    grade,
    needsGradeConfirmation: needsConfirmation && entry.status !== "withdrawn",
  };
}

export async function getMemberRoster(
  { db, clock }: Context,
  member: AcademyMember,
): Promise<Roster> {
  const { classes, entries } = await getRoster(db, member, clock.now());
  const today = formatSeoulDate(clock.now());
  const hiddenFields = {
    ...(!hasPermission(member.role, "manageRoster") && { note: null }),
    ...(!hasPermission(member.role, "manageBilling") && HIDDEN_BILLING_FIELDS),
  };
  return {
    classes,
    entries: entries.map((entry) => ({ ...advanceGrade(entry, today), ...hiddenFields })),
  };
}

export async function getRosterEntryDetail(
  { db, clock }: Context,
  member: AcademyMember,
  rosterEntryId: string,
) {
  const detail = await findRosterEntryDetail(db, { ...member, rosterEntryId }, clock.now());
  if (!detail) throw createRosterEntryNotFoundError({ rosterEntryId });
  return hasPermission(member.role, "manageBilling")
    ? detail
    : { ...detail, invoices: [], hasPayments: false };
}

/** The fields that decide an entry's invoices. */
function getFeeFields({ paymentDay, amountKRW }: LockedEntry | NewRosterEntry) {
  return { paymentDay, amountKRW };
}

function buildFeeEvent<Action extends AuditEvent["action"]>(
  action: Action,
  { accountId }: AcademyMember,
  entry: LockedEntry | NewRosterEntry,
) {
  return {
    action,
    accountId,
    subjectId: entry.id,
    subjectName: entry.name,
    details: getFeeFields(entry),
  };
}

async function requireRosterCapacity({ db, clock }: Context, accountId: string, newCount: number) {
  const entryCount = (await lockRosterSize(db, accountId)) + newCount;
  if (entryCount <= MAX_ROSTER_SIZE) return;
  const retainedCount = await countRetainedEntries(db, accountId, formatSeoulDate(clock.now()));
  if (entryCount - Math.min(retainedCount, MAX_RETAINED_ENTRY_COUNT) > MAX_ROSTER_SIZE) {
    throw new ApiError("rosterFull", `a roster can have ${MAX_ROSTER_SIZE} entries`);
  }
}

export async function addRosterEntries(
  context: Context,
  member: AcademyMember,
  entries: NewRosterEntry[],
) {
  const { db, clock } = context;
  await requireRosterCapacity(context, member.accountId, entries.length);
  const rowCount = await insertRosterEntries(db, member.accountId, entries, clock.now());
  if (rowCount !== entries.length) {
    throw new ApiError("rosterEntryExists", `${entries.length - rowCount} entry ids are taken`);
  }
  await insertMemberships(db, member.accountId, entries);
  const today = formatSeoulDate(clock.now());
  // An entry that is added as paused or withdrawn has no active day.
  const statusChanges = entries
    .filter(({ status }) => status !== "active")
    .map(({ id, status, enrolledOn }) => ({
      rosterEntryId: id,
      status,
      fromDate: enrolledOn < today ? enrolledOn : today,
    }));
  await insertStatusChanges(db, statusChanges, today);
  const events = entries.map((entry) => buildFeeEvent("rosterEntryAdded", member, entry));
  await recordAuditEvents(context, member, events);
  await issueDueInvoices(
    context,
    entries.map(({ id }) => id),
  );
  await recordPaidMonths(context, member, entries);
}

/** A new amount or payment day applies from the next invoice on. */
export async function editRosterEntry(
  context: Context,
  member: AcademyMember,
  { id, status, classIds, ...changes }: RosterEntryChanges & { id: string },
) {
  const { db, clock } = context;
  const today = formatSeoulDate(clock.now());
  await lockRosterEntry(db, { ...member, rosterEntryId: id });
  const storedEntry = await getStoredFields(db, id, today);
  const gradeSchoolYear = changes.grade ? getSchoolYear(today) : storedEntry.gradeSchoolYear;
  const entry = { ...storedEntry, ...changes, gradeSchoolYear };
  const billingEntry = await prepareEntryChange(context, member.accountId, id);
  if (entry.amountKRW !== storedEntry.amountKRW)
    await changeTuition(context, member, billingEntry, entry.amountKRW);
  await updateRosterEntry(db, entry);
  if (entry.enrolledOn !== storedEntry.enrolledOn)
    await settleInvoices(context, member, billingEntry, today);

  if (status && status !== entry.status) {
    await changeRosterStatus(context, member, { rosterEntryId: id, status, fromDate: today });
  }
  if (classIds) {
    await changeRosterClasses(context, member, {
      rosterEntryIds: [id],
      fromDate: today,
      addedClassIds: classIds.filter((classId) => !entry.classIds.includes(classId)),
      removedClassIds: entry.classIds.filter((classId) => !classIds.includes(classId)),
    });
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
  if (await hasPayments(context.db, rosterEntryId)) {
    throw new ApiError("rosterEntryHasPayments", `rosterEntryId ${rosterEntryId} has payments`);
  }
  await unlinkAsMember(context, member, rosterEntryId);
  await deleteRosterEntry(context.db, key);
  await recordAuditEvent(context, member, buildFeeEvent("rosterEntryDeleted", member, entry));
}
