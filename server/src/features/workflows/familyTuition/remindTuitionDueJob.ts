import { z } from "zod";
import { groupItems, splitIntoBatches, sumBy } from "../../../collections.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context, DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { formatLocalizedAmount, joinLocalizedLines } from "../../../domain/localizedText.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate, shiftDate } from "../../../time/seoulTime.ts";
import { calculateMonthTotal, listPaymentDaysOn } from "../../family/enrollments/rules.ts";
import type { StoredEnrollment } from "../../family/enrollments/schemas.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import type { NotificationContent } from "../../notifications/enqueueQueries.ts";
import { listFamilyLedgers } from "./familyLedgers.ts";
import { isSameLink, listLinkedInvoices } from "./linkedInvoices.ts";
import {
  listChildIdsToRemind,
  listChildNames,
  markEnrollmentsReminded,
  markInvoicesReminded,
  type DueDate,
} from "./reminderQueries.ts";
import { listUninvoicedMonths } from "./uninvoicedMonths.ts";

interface DueItem {
  childId: string;
  label: string;
  /** Null when unknown. */
  balanceKRW: number | null;
}

export const remindTuitionDueJob = defineJob({
  name: "remindTuitionDue",
  // Hourly from 10:00 to 20:00 in Seoul, which also covers a payment day that was entered today.
  schedule: "0 1-11 * * *",
  payload: z.object({}),
  async run(_payload, context) {
    const today = formatSeoulDate(context.clock.now());
    const dueOn = shiftDate(today, 1);
    const paymentDays = listPaymentDaysOn(dueOn);
    await remindFamilies(context, { dueOn, paymentDays, isToday: false });

    // An invoice that is due on the first of the month did not exist the day before.
    if (today.endsWith("-01")) {
      await remindFamilies(context, { dueOn: today, paymentDays: [], isToday: true });
    }
  },
});

async function remindFamilies(context: Context, dueDate: DueDate) {
  const dayName = dueDate.isToday ? { ko: "오늘", en: "today" } : { ko: "내일", en: "tomorrow" };
  for (const childIds of splitIntoBatches(await listChildIdsToRemind(context.db, dueDate))) {
    await runWithTransactionContext(context, async (transactionContext) => {
      const { db } = transactionContext;
      const invoices = await markInvoicesReminded(db, childIds, dueDate);
      const enrollments = await markEnrollmentsReminded(db, childIds, dueDate);
      const month = dueDate.dueOn.slice(0, 7);
      const typedItems = await listTypedItems(transactionContext, enrollments, month);
      await notifyGuardians(transactionContext, [...invoices, ...typedItems], dayName);
    });
  }
}

/** Skips academies that bill through the app, since their invoices have their own due dates. */
async function listTypedItems(
  context: DatabaseContext,
  enrollments: StoredEnrollment[],
  month: string,
): Promise<DueItem[]> {
  const childIds = enrollments.map(({ childId }) => childId);
  const ledgers = await listFamilyLedgers(context, childIds);
  const now = context.clock.now();
  const linkedMonths = [
    ...listLinkedInvoices(ledgers, now),
    ...listUninvoicedMonths(ledgers, now),
  ].filter((linked) => linked.month === month);
  const typedEnrollments = enrollments.filter(
    (enrollment) => !linkedMonths.some((linked) => isSameLink(linked, enrollment)),
  );
  return sumByAcademy(typedEnrollments, month);
}

/** Returns one item for all of a child's subjects at an academy, unless their total is 0. */
function sumByAcademy(enrollments: StoredEnrollment[], month: string): DueItem[] {
  const groups = groupItems(enrollments, ({ childId, label }) => childId + label);
  return [...groups.values()].flatMap((group) => {
    const [first] = group;
    const balanceKRW = sumBy(group, (enrollment) => calculateMonthTotal(enrollment, month));
    return first && balanceKRW > 0
      ? [{ childId: first.childId, label: first.label, balanceKRW }]
      : [];
  });
}

async function notifyGuardians(context: DatabaseContext, items: DueItem[], dayName: LocalizedText) {
  const itemsByChildId = groupItems(items, ({ childId }) => childId);
  const children = await listChildNames(context.db, [...itemsByChildId.keys()]);

  const contents = children.map(({ id, name }): NotificationContent => ({
    recipients: "guardians",
    childId: id,
    title: {
      ko: `${dayName.ko}은 ${name} 학원비 내는 날이에요`,
      en: `${name}'s tuition is due ${dayName.en}`,
    },
    body: joinLocalizedLines((itemsByChildId.get(id) ?? []).map(formatDueLine)),
  }));
  await enqueueNotifications(context, "tuitionDue", contents);
}

function formatDueLine({ label, balanceKRW }: DueItem): LocalizedText {
  if (balanceKRW === null) return { ko: label, en: label };
  const amount = formatLocalizedAmount(balanceKRW);
  return { ko: `${label} ${amount.ko}`, en: `${label} ${amount.en}` };
}
