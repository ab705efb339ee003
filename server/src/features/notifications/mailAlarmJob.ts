import { z } from "zod";
import { renderMail } from "../../integrations/mail/renderMail.ts";
import { sendMail } from "../../integrations/mail/sendMail.ts";
import { defineJob } from "../../jobs/defineJob.ts";
import { findUnreachedRecipient } from "./alarmQueries.ts";
import { listPendingPushes } from "./deliveryQueries.ts";
import { isSuperseded } from "./deliveryRules.ts";

const MAIL_TEXT = {
  ko: {
    subjectPrefix: "[학원길]",
    footnote:
      "휴대폰으로 알림을 전하지 못해 메일로 보내 드려요. 학원길 앱에서 지금 상황을 확인해 주세요.",
  },
  en: {
    subjectPrefix: "[Hakwongil]",
    footnote:
      "We're emailing you because we couldn't notify your phone. Open Hakwongil for the latest.",
  },
};

/** Mails an alarm, or its stop, to a guardian for whom no device has accepted the push. */
export const mailAlarmJob = defineJob({
  name: "mailAlarm",
  workerPool: "alarm",
  // The queue's exponential backoff spreads these over about 30 minutes.
  maxAttempts: 8,
  payload: z.object({ notificationId: z.string() }),
  async run({ notificationId }, context) {
    const recipient = await findUnreachedRecipient(context.db, notificationId);
    const [push] = await listPendingPushes(context.db, [notificationId]);
    if (!recipient || !push || isSuperseded(push.data.kind, push.laterKinds)) return;

    const { email, language } = recipient;
    const { title, body } = push;
    const { subjectPrefix, footnote } = MAIL_TEXT[language];
    const subject = `${subjectPrefix} ${title}`;
    const mail = renderMail(email, language, { subject, heading: title, message: body, footnote });
    await sendMail(context, mail);
  },
});
