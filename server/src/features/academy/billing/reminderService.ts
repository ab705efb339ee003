import type { DatabaseContext } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import type { Language, LocalizedText } from "../../../domain/enums.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import {
  listReminderCandidates,
  updateLastReminderAt,
  type ReminderCandidate,
} from "./reminderQueries.ts";
import type { ReminderSelection, SkippedReminder } from "./reminderSchemas.ts";
import { createReminderText, sumBalances } from "./reminderText.ts";

interface Reminder {
  rosterEntryId: string;
  childId: string;
  /** The oldest unpaid invoice, which a tap on the notification opens. */
  invoiceId: string;
  balanceKRW: number | null;
  title: LocalizedText;
  body: LocalizedText;
}

function planReminder(
  candidate: ReminderCandidate,
  isChosenByName: ReminderSelection["isChosenByName"],
  today: string,
): Reminder | SkippedReminder {
  const { rosterEntryId, childId, lastReminderAt, invoices } = candidate;
  const invoiceId = invoices[0]?.id;
  const lastReminderDate = lastReminderAt && formatSeoulDate(new Date(lastReminderAt));
  if (!candidate.hasUnpaidInvoice) return { rosterEntryId, reason: "nothingDue" };
  if (!candidate.isActive && !isChosenByName) return { rosterEntryId, reason: "notActive" };
  if (childId === null) return { rosterEntryId, reason: "notLinked" };
  if (!invoiceId) return { rosterEntryId, reason: "dueBeforeLink" };
  if (lastReminderDate === today) return { rosterEntryId, reason: "remindedToday" };

  const balanceKRW = sumBalances(invoices);
  return { rosterEntryId, childId, invoiceId, balanceKRW, ...createReminderText(candidate) };
}

async function planReminders(
  { db, clock }: DatabaseContext,
  accountId: string,
  { rosterEntryIds, isChosenByName }: ReminderSelection,
) {
  const today = formatSeoulDate(clock.now());
  const reminders: Reminder[] = [];
  const skipped: SkippedReminder[] = [];

  for (const candidate of await listReminderCandidates(db, accountId, rosterEntryIds, today)) {
    const plan = planReminder(candidate, isChosenByName, today);
    if ("reason" in plan) skipped.push(plan);
    else reminders.push(plan);
  }
  return { reminders, skipped };
}

export async function previewReminders(
  context: DatabaseContext,
  accountId: string,
  selection: ReminderSelection,
  language: Language,
) {
  const { reminders, skipped } = await planReminders(context, accountId, selection);
  return {
    reminders: reminders.map(({ rosterEntryId, balanceKRW, title, body }) => ({
      rosterEntryId,
      balanceKRW,
      title: title[language],
      body: body[language],
    })),
    skipped,
  };
}

export async function sendReminders(
  context: DatabaseContext,
  scope: AccountScope & { academyId: string },
  selection: ReminderSelection,
) {
  // A concurrent send or payment holds these locks until it commits, so the plan reads its result.
  await lockRosterEntries(context.db, scope, selection.rosterEntryIds);
  const { reminders, skipped } = await planReminders(context, scope.accountId, selection);

  const remindedIds = reminders.map(({ rosterEntryId }) => rosterEntryId);
  await updateLastReminderAt(context.db, remindedIds, context.clock.now());
  await enqueueNotifications(
    context,
    "paymentReminder",
    reminders.map(({ childId, invoiceId, title, body }) => ({
      recipients: "guardians",
      academyId: scope.academyId,
      childId,
      recordId: invoiceId,
      title,
      body,
    })),
  );
  return { sentCount: reminders.length, skipped };
}
