import { differenceInHours } from "date-fns";
import { z } from "zod";
import { renderMail } from "../../../integrations/mail/renderMail.ts";
import { sendMail } from "../../../integrations/mail/sendMail.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { getLastMail, reserveMail, updateLastMail, type LastMail } from "./queries.ts";
import { listOperatorTasks, type OperatorTask } from "./tasks.ts";

const MIN_INTERVAL_HOURS = 1;
const REMINDER_INTERVAL_HOURS = 24;

function isMailDue(tasks: OperatorTask[], lastMail: LastMail, now: Date): boolean {
  const elapsedHours = lastMail.sentAt ? differenceInHours(now, lastMail.sentAt) : Infinity;
  if (elapsedHours < MIN_INTERVAL_HOURS) return false;

  const mailedKeys = new Set(lastMail.itemKeys);
  if (tasks.some((task) => task.itemKeys.some((key) => !mailedKeys.has(key)))) return true;
  return elapsedHours >= REMINDER_INTERVAL_HOURS && tasks.some((task) => !task.isMailedOnce);
}

function createOperatorMail(to: string, tasks: OperatorTask[]) {
  return renderMail(to, "en", {
    subject: "Hakwongil: tasks for the operator",
    heading: "Tasks for the operator",
    message: tasks.map(({ summary, command }) => `${summary}\n${command}`).join("\n\n"),
    footnote: "Run each command in the server's directory. docs/operator-tasks.md has the steps.",
  });
}

export const mailOperatorJob = defineJob({
  name: "mailOperator",
  schedule: "* * * * *",
  // The next run is the retry.
  maxAttempts: 1,
  payload: z.object({}),
  async run(_payload, context) {
    const { db, clock, settings } = context;
    const now = clock.now();
    const lastMail = await getLastMail(db);
    const tasks = await listOperatorTasks(context);
    if (!isMailDue(tasks, lastMail, now) || !(await reserveMail(db, lastMail, now))) return;

    try {
      await sendMail(context, createOperatorMail(settings.SUPPORT_EMAIL, tasks));
    } catch {
      // sendMail has logged the cause. An unsent mail does not count against the limit.
      await updateLastMail(db, lastMail);
      return;
    }
    const itemKeys = tasks.flatMap((task) => task.itemKeys);
    await updateLastMail(db, { sentAt: now.toISOString(), itemKeys });
  },
});
