import type { Context } from "../../../dependencies.ts";
import type { Language, LocalizedText } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate, formatSeoulMonth } from "../../../time/seoulTime.ts";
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

export async function setInvoiceStatus(
  { db, clock }: Context,
  academyId: string,
  change: InvoiceStatusChange,
) {
  const requestedIds = change.invoices.map(({ rosterEntryId }) => rosterEntryId);
  const entries = await lockRosterEntries(db, academyId, requestedIds);
  const ownedIds = entries.map(({ id }) => id);
  await storeInvoices(db, ownedIds, formatSeoulMonth(clock.now()));

  const rowCount = await updateInvoiceStatus(db, academyId, change, clock.now());
  if (rowCount !== change.invoices.length) {
    throw new ApiError(
      "notFound",
      `expected ${change.invoices.length} invoices, found ${rowCount}`,
    );
  }
}

async function planReminders({ db, clock }: Context, academyId: string, rosterEntryIds: string[]) {
  const now = clock.now();
  const candidates = await listReminderCandidates(
    db,
    academyId,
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
  academyId: string,
  rosterEntryIds: string[],
  language: Language,
) {
  const { reminders, skipped } = await planReminders(context, academyId, rosterEntryIds);
  return {
    reminders: reminders.map(({ rosterEntryId, title, body }) => ({
      rosterEntryId,
      title: title[language],
      body: body[language],
    })),
    skipped,
  };
}

export async function sendReminders(context: Context, academyId: string, rosterEntryIds: string[]) {
  // A concurrent send or payment holds these locks until it commits, so the plan sees its result.
  await lockRosterEntries(context.db, academyId, rosterEntryIds);
  const { reminders, skipped } = await planReminders(context, academyId, rosterEntryIds);

  const remindedIds = reminders.map(({ rosterEntryId }) => rosterEntryId);
  await updateLastReminderAt(context.db, remindedIds, context.clock.now());
  await enqueueNotifications(
    context,
    "paymentReminder",
    reminders.map(({ childId, title, body }) => ({
      recipients: "guardians",
      academyId,
      childId,
      title,
      body,
    })),
  );
  return { sentCount: reminders.length, skipped };
}
