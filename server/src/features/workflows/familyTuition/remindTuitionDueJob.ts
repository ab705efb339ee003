import { z } from "zod";
import { groupItems, splitIntoBatches } from "../../../collections.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { formatLocalizedAmount, joinLocalizedLines } from "../../../domain/localizedText.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate, getDayInMonth, shiftDate } from "../../../time/seoulTime.ts";
import { calculateMonthTotal } from "../../family/enrollments/rules.ts";
import type { StoredEnrollment } from "../../family/enrollments/schemas.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import type { NotificationContent } from "../../notifications/enqueueQueries.ts";
import { isSameLink, listLinkedInvoices } from "./linkedInvoices.ts";
import {
  listChildIdsToRemind,
  listChildNames,
  markEnrollmentsReminded,
} from "./reminderQueries.ts";

const PAYMENT_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

export const remindTuitionDueJob = defineJob({
  name: "remindTuitionDue",
  // Hourly from 10:00 to 20:00 in Seoul, which also covers a payment day that was entered today.
  schedule: "0 1-11 * * *",
  payload: z.object({}),
  async run(_payload, context) {
    const dueOn = shiftDate(formatSeoulDate(context.clock.now()), 1);
    const month = dueOn.slice(0, 7);
    const paymentDays = PAYMENT_DAYS.filter((day) => getDayInMonth(month, day) === dueOn);
    const dueDate = { dueOn, paymentDays };

    for (const childIds of splitIntoBatches(await listChildIdsToRemind(context.db, dueDate))) {
      await runWithTransactionContext(context, async (transactionContext) => {
        const enrollments = await markEnrollmentsReminded(transactionContext.db, childIds, dueDate);
        await notifyGuardians(transactionContext, enrollments, month);
      });
    }
  },
});

/** Skips academies that bill through the app, since their invoices have their own due dates. */
async function notifyGuardians(
  context: DatabaseContext,
  enrollments: StoredEnrollment[],
  month: string,
) {
  const childIds = enrollments.map(({ childId }) => childId);
  const invoices = await listLinkedInvoices(context, childIds);
  const dueEnrollments = enrollments.filter(
    (enrollment) =>
      calculateMonthTotal(enrollment, month) > 0 &&
      !invoices.some((invoice) => isSameLink(invoice, enrollment)),
  );
  const enrollmentsByChildId = groupItems(dueEnrollments, ({ childId }) => childId);
  const children = await listChildNames(context.db, [...enrollmentsByChildId.keys()]);

  const contents = children.map(({ id, name }): NotificationContent => ({
    recipients: "guardians",
    childId: id,
    title: { ko: `내일은 ${name} 학원비 내는 날이에요`, en: `${name}'s tuition is due tomorrow` },
    body: joinLocalizedLines(
      (enrollmentsByChildId.get(id) ?? []).map((enrollment) => formatDueLine(enrollment, month)),
    ),
  }));
  await enqueueNotifications(context, "tuitionDue", contents);
}

function formatDueLine(enrollment: StoredEnrollment, month: string) {
  const amount = formatLocalizedAmount(calculateMonthTotal(enrollment, month));
  return { ko: `${enrollment.label} ${amount.ko}`, en: `${enrollment.label} ${amount.en}` };
}
