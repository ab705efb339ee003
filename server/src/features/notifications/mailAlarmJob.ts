import { z } from "zod";
import { renderMail } from "../../integrations/mail/renderMail.ts";
import { sendMail } from "../../integrations/mail/sendMail.ts";
import { defineJob } from "../../jobs/defineJob.ts";
import { findAlarmRecipient } from "./alarmQueries.ts";
import { listPendingPushes } from "./deliveryQueries.ts";
import { isSuperseded } from "./deliveryRules.ts";

const MAIL_TEXT = {
  ko: {
    subjectPrefix: "[학원길]",
    footnote:
      "휴대폰 알림을 받지 못하셨을 수 있어 메일로도 보내 드려요. 학원길 앱에서 지금 상황을 확인해 주세요.",
  },
  en: {
    subjectPrefix: "[Hakwongil]",
    footnote:
      "We're emailing you in case the alert didn't reach your phone. Open Hakwongil for the latest.",
  },
};

/**
 * Mails an alarm, or its stop, unless the push is known to have reached the guardian. FCM and APNs
 * also accept a push for a phone that is lost, muted or off, so the guardian must open the alarm.
 */
export const mailAlarmJob = defineJob({
  name: "mailAlarm",
  workerPool: "alarm",
  // The queue's exponential backoff spreads these over about 30 minutes.
  maxAttempts: 8,
  payload: z.object({ notificationId: z.string() }),
  async run({ notificationId }, context) {
    const recipient = await findAlarmRecipient(context.db, notificationId);
    const [push] = await listPendingPushes(context.db, [notificationId]);
    if (!recipient || !push || isSuperseded(push.data.kind, push.laterKinds)) return;
    if (recipient.isPushAccepted && recipient.hasOpenedAlarm) return;

    const { email, language } = recipient;
    const { title, body } = push;
    const { subjectPrefix, footnote } = MAIL_TEXT[language];
    const subject = `${subjectPrefix} ${title}`;
    const mail = renderMail(email, language, { subject, heading: title, message: body, footnote });
    await sendMail(context, mail);
  },
});
