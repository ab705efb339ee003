import type { Context } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { formatLocalizedTime, formatSeoulDate } from "../../../time/seoulTime.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import type { LockedChild } from "../children/queries.ts";

/** Includes the date when a phone that was offline reports the event on a later day. */
function formatEventTime(instant: Date, now: Date): LocalizedText {
  return formatSeoulDate(instant) === formatSeoulDate(now)
    ? formatLocalizedTime(instant)
    : formatLocalizedTime(instant, { ko: "M월 d일 a h:mm", en: "h:mm a 'on' MMM d" });
}

export function notifyAlarm(
  context: Context,
  { id, name }: LockedChild,
  { alarmId, startedAt, isSharing }: { alarmId: string; startedAt: Date; isSharing: boolean },
) {
  const time = formatEventTime(startedAt, context.clock.now());
  const advice = isSharing
    ? { ko: "바로 연락하고 위치를 확인해 주세요.", en: "Call now and check the map." }
    : { ko: "바로 연락해 주세요.", en: "Call now." };
  return enqueueNotification(context, {
    kind: "alarm",
    recipients: "guardians",
    childId: id,
    recordId: alarmId,
    title: { ko: `긴급: ${name} 학생의 경보음`, en: `Urgent: ${name}'s alarm` },
    body: {
      ko: `${name} 학생이 ${time.ko}에 경보음을 울렸어요. ${advice.ko}`,
      en: `${name} sounded the alarm at ${time.en}. ${advice.en}`,
    },
  });
}

export function notifyAlarmStopped(
  context: Context,
  { id, name }: LockedChild,
  { alarmId, stoppedAt, isSafe }: { alarmId: string; stoppedAt: Date; isSafe: boolean },
) {
  const time = formatEventTime(stoppedAt, context.clock.now());
  const safeText = {
    title: { ko: `${name} 학생: “저는 괜찮아요”`, en: `${name}: “I'm safe”` },
    body: {
      ko: `${name} 학생이 ${time.ko}에 경보음을 끄고 괜찮다고 알렸어요.`,
      en: `${name} stopped the alarm at ${time.en} and says they are safe.`,
    },
  };
  const stoppedText = {
    title: { ko: `${name} 학생의 경보음이 꺼졌어요`, en: `${name}'s alarm stopped` },
    body: {
      ko: `경보음이 ${time.ko}에 꺼졌어요. 괜찮은지 연락해 보세요.`,
      en: `The alarm stopped at ${time.en}. Call to check that they are safe.`,
    },
  };
  return enqueueNotification(context, {
    kind: "alarmStopped",
    recipients: "guardians",
    childId: id,
    recordId: alarmId,
    ...(isSafe ? safeText : stoppedText),
  });
}
