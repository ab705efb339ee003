import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { joinLocalizedLines } from "../../../domain/localizedText.ts";
import { formatLocalizedTime, parseSeoulDateTime } from "../../../time/seoulTime.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import { listLinkedChildren } from "./changeQueries.ts";
import type { ClassSession, DateRange } from "./schemas.ts";

type SessionTime = Pick<ClassSession, "date" | "start">;

interface ScheduleMessage {
  title: LocalizedText;
  body: LocalizedText;
}

export function formatSessionTime({ date, start }: SessionTime): LocalizedText {
  const patterns = { ko: "M월 d일(EEE) a h:mm", en: "EEE, MMM d 'at' h:mm a" };
  return formatLocalizedTime(parseSeoulDateTime(date, start), patterns);
}

function formatDateRange({ startDate, endDate }: DateRange): LocalizedText {
  const patterns = { ko: "M월 d일(EEE)", en: "EEE, MMM d" };
  const first = formatLocalizedTime(parseSeoulDateTime(startDate), patterns);
  if (startDate === endDate) return { ko: `${first.ko}에`, en: `on ${first.en}` };
  const last = formatLocalizedTime(parseSeoulDateTime(endDate), patterns);
  return { ko: `${first.ko}부터 ${last.ko}까지`, en: `from ${first.en} to ${last.en}` };
}

export function describeClosure(range: DateRange, isClosed: boolean): ScheduleMessage {
  const dates = formatDateRange(range);
  if (isClosed) {
    return {
      title: { ko: "휴원 안내", en: "Academy closed" },
      body: { ko: `${dates.ko} 학원이 쉬어요.`, en: `The academy is closed ${dates.en}.` },
    };
  }
  return {
    title: { ko: "정상 수업 안내", en: "Academy open" },
    body: { ko: `${dates.ko} 수업을 해요.`, en: `Classes are held ${dates.en}.` },
  };
}

export function describeCancellation(
  classSession: ClassSession,
  isCancelled: boolean,
): ScheduleMessage {
  const { className } = classSession;
  const time = formatSessionTime(classSession);
  if (isCancelled) {
    return {
      title: { ko: "휴강 안내", en: "Class cancelled" },
      body: {
        ko: `${time.ko} ${className} 수업을 쉬어요.`,
        en: `${className} on ${time.en} is cancelled.`,
      },
    };
  }
  return {
    title: { ko: "정상 수업 안내", en: "Class is on" },
    body: { ko: `${time.ko} ${className} 수업을 해요.`, en: `${className} is held on ${time.en}.` },
  };
}

export function describeMove(classSession: ClassSession, target: SessionTime): ScheduleMessage {
  const oldTime = formatSessionTime(classSession);
  const newTime = formatSessionTime(target);
  return {
    title: { ko: "수업 시간 변경", en: "Class moved" },
    body: {
      ko: `${oldTime.ko} ${classSession.className} 수업을 ${newTime.ko}에 해요.`,
      en: `${classSession.className} moves from ${oldTime.en} to ${newTime.en}.`,
    },
  };
}

export function describeMakeUp(classSession: ClassSession): ScheduleMessage {
  const time = formatSessionTime(classSession);
  return {
    title: { ko: "보강 안내", en: "Make-up class" },
    body: {
      ko: `${time.ko}에 ${classSession.className} 보강이 있어요.`,
      en: `${classSession.className} has a make-up class on ${time.en}.`,
    },
  };
}

export function describeMakeUpCancellation(classSession: ClassSession): ScheduleMessage {
  const time = formatSessionTime(classSession);
  return {
    title: { ko: "보강 취소", en: "Make-up cancelled" },
    body: {
      ko: `${time.ko} ${classSession.className} 보강이 취소됐어요.`,
      en: `The make-up in ${classSession.className} on ${time.en} is cancelled.`,
    },
  };
}

export async function notifyScheduleChange(
  context: DatabaseContext,
  rosterEntryIds: string[],
  { title, body }: ScheduleMessage,
  note = "",
): Promise<void> {
  const noteLines = note ? [{ ko: note, en: note }] : [];
  const children = await listLinkedChildren(context.db, rosterEntryIds);
  const contents = children.map(({ childId, childName, academyId, academyName }) => {
    const heading = `${childName} · ${academyName}`;
    return {
      recipients: "family" as const,
      childId,
      academyId,
      title,
      body: joinLocalizedLines([{ ko: heading, en: heading }, body, ...noteLines]),
    };
  });
  await enqueueNotifications(context, "scheduleChange", contents);
}
