import type { Context } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import type { Language, LocalizedText } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate, formatSeoulMonth } from "../../../time/seoulTime.ts";
import { recordAuditEvents } from "../../identity/audit/queries.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import { storeInvoices, updateInvoiceStatus } from "./invoiceQueries.ts";
import { listReminderCandidates, updateLastReminderAt } from "./reminderQueries.ts";
import { createReminderText } from "./reminderText.ts";
import type { InvoiceStatusChange, SkippedReminder } from "./schemas.ts";

interface Reminder {
  rosterEntryId: string;
  childId: string;
  title: LocalizedText;
  body: LocalizedText;
}

/** Records each status that changes, and returns the number of invoices that exist. */
export async function applyInvoiceStatus(
  context: Context,
  member: AcademyMember,
  change: InvoiceStatusChange,
): Promise<number> {
  const { accountId } = member;
  const invoices = await updateInvoiceStatus(context.db, accountId, change, context.clock.now());
  const changedInvoices = invoices.filter(({ previousStatus }) => previousStatus !== change.status);
  await recordAuditEvents(
    context,
    member,
    changedInvoices.map(({ rosterEntryId, studentName, ...invoice }) => ({
      action: "invoiceStatusChanged",
      accountId,
      subjectId: rosterEntryId,
      subjectName: studentName,
      details: { ...invoice, status: change.status },
    })),
  );
  return invoices.length;
}

export async function setInvoiceStatus(
  context: Context,
  member: AcademyMember,
  change: InvoiceStatusChange,
) {
  const { db, clock } = context;
  const requestedIds = change.invoices.map(({ rosterEntryId }) => rosterEntryId);
  const entries = await lockRosterEntries(db, member, requestedIds);
  const ownedIds = entries.map(({ id }) => id);
  await storeInvoices(db, ownedIds, formatSeoulMonth(clock.now()));

  const rowCount = await applyInvoiceStatus(context, member, change);
  if (rowCount !== change.invoices.length) {
    throw new ApiError(
      "notFound",
      `expected ${change.invoices.length} invoices, found ${rowCount}`,
    );
  }
}

async function planReminders({ db, clock }: Context, accountId: string, rosterEntryIds: string[]) {
  const now = clock.now();
  const candidates = await listReminderCandidates(
    db,
    accountId,
    rosterEntryIds,
    formatSeoulMonth(now),
  );
  const today = formatSeoulDate(now);
  const reminders: Reminder[] = [];
  const skipped: SkippedReminder[] = [];

  for (const candidate of candidates) {
    const { rosterEntryId, childId, lastReminderAt, hasUnpaidInvoice, invoices } = candidate;
    const lastReminderDate = lastReminderAt && formatSeoulDate(new Date(lastReminderAt));
    if (!hasUnpaidInvoice) skipped.push({ rosterEntryId, reason: "nothingDue" });
    else if (childId === null) skipped.push({ rosterEntryId, reason: "notLinked" });
    else if (invoices.length === 0) skipped.push({ rosterEntryId, reason: "dueBeforeLink" });
    else if (lastReminderDate === today) skipped.push({ rosterEntryId, reason: "remindedToday" });
    else reminders.push({ rosterEntryId, childId, ...createReminderText(candidate) });
  }
  return { reminders, skipped };
}

export async function previewReminders(
  context: Context,
  accountId: string,
  rosterEntryIds: string[],
  language: Language,
) {
  const { reminders, skipped } = await planReminders(context, accountId, rosterEntryIds);
  return {
    reminders: reminders.map(({ rosterEntryId, title, body }) => ({
      rosterEntryId,
      title: title[language],
      body: body[language],
    })),
    skipped,
  };
}

export async function sendReminders(
  context: Context,
  member: AcademyMember,
  rosterEntryIds: string[],
) {
  // A concurrent send or payment holds these locks until it commits, so the plan sees its result.
  await lockRosterEntries(context.db, member, rosterEntryIds);
  const { reminders, skipped } = await planReminders(context, member.accountId, rosterEntryIds);

  const remindedIds = reminders.map(({ rosterEntryId }) => rosterEntryId);
  await updateLastReminderAt(context.db, remindedIds, context.clock.now());
  await enqueueNotifications(
    context,
    "paymentReminder",
    reminders.map(({ childId, title, body }) => ({
      recipients: "guardians",
      academyId: member.academyId,
      childId,
      title,
      body,
    })),
  );
  return { sentCount: reminders.length, skipped };
}
