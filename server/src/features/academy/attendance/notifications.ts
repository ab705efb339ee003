import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { formatLocalizedTime } from "../../../time/seoulTime.ts";
import {
  enqueueNotification,
  enqueueNotifications,
} from "../../notifications/enqueueNotification.ts";
import type { AttendanceKind } from "./schemas.ts";

/** A child at one academy. */
export interface LinkedStudent {
  childId: string;
  childName: string;
  academyId: string;
  academyName: string;
}

interface LateStudent extends LinkedStudent {
  classStartsAt: string;
}

interface EventSummary {
  kind: AttendanceKind;
  at: Date | string;
}

const KIND_LABELS = { in: { ko: "등원", en: "In" }, out: { ko: "하원", en: "Out" } };
const DATE_TIME_PATTERNS = { ko: "M월 d일 a h:mm", en: "h:mm a 'on' MMM d" };

function addressGuardians({ childId, academyId }: LinkedStudent) {
  return { recipients: "guardians", childId, academyId } as const;
}

export function notifyEventRecorded(
  context: DatabaseContext,
  student: LinkedStudent,
  event: EventSummary,
) {
  const { childName, academyName } = student;
  const label = KIND_LABELS[event.kind];
  const time = formatLocalizedTime(event.at);
  const bodiesByKind = {
    in: {
      ko: `${childName} 학생이 ${time.ko}에 ${academyName}에 도착했어요.`,
      en: `${childName} arrived at ${academyName} at ${time.en}.`,
    },
    out: {
      ko: `${childName} 학생이 ${time.ko}에 ${academyName}에서 나왔어요.`,
      en: `${childName} left ${academyName} at ${time.en}.`,
    },
  };
  return enqueueNotification(context, {
    ...addressGuardians(student),
    kind: "attendance",
    title: { ko: `${label.ko} 알림`, en: label.en },
    body: bodiesByKind[event.kind],
  });
}

/** The roll may be taken long after the arrival, so the text gives the time of the check. */
export function notifyMarkedPresent(context: DatabaseContext, students: LinkedStudent[]) {
  const time = formatLocalizedTime(context.clock.now());
  const contents = students.map((student) => ({
    ...addressGuardians(student),
    title: { ko: "등원 알림", en: "In" },
    body: {
      ko: `${student.academyName}에서 ${time.ko}에 ${student.childName} 학생의 등원을 확인했어요.`,
      en: `${student.academyName} confirmed at ${time.en} that ${student.childName} is there.`,
    },
  }));
  return enqueueNotifications(context, "attendance", contents);
}

function notifyCorrection(context: DatabaseContext, student: LinkedStudent, body: LocalizedText) {
  return enqueueNotification(context, {
    ...addressGuardians(student),
    kind: "attendanceCorrection",
    title: { ko: "출결 정정", en: "Attendance corrected" },
    body,
  });
}

export function notifyEventCorrected(
  context: DatabaseContext,
  student: LinkedStudent,
  event: EventSummary,
) {
  const { childName, academyName } = student;
  const label = KIND_LABELS[event.kind];
  const time = formatLocalizedTime(event.at, DATE_TIME_PATTERNS);
  return notifyCorrection(context, student, {
    ko: `${childName} 학생의 ${academyName} 기록을 ${time.ko} ${label.ko}으로 바로잡았어요.`,
    en: `${childName}'s record at ${academyName} is now ${label.en} at ${time.en}.`,
  });
}

export function notifyEventDeleted(
  context: DatabaseContext,
  student: LinkedStudent,
  event: EventSummary,
) {
  const { childName, academyName } = student;
  const label = KIND_LABELS[event.kind];
  const time = formatLocalizedTime(event.at, DATE_TIME_PATTERNS);
  return notifyCorrection(context, student, {
    ko: `${academyName}에서 ${childName} 학생의 ${time.ko} ${label.ko} 기록을 취소했어요.`,
    en: `${academyName} removed ${childName}'s ${label.en} record of ${time.en}.`,
  });
}

export function notifyNotArrived(context: DatabaseContext, students: LateStudent[]) {
  const contents = students.map((student) => {
    const { childName, academyName } = student;
    const time = formatLocalizedTime(student.classStartsAt);
    return {
      ...addressGuardians(student),
      title: { ko: "미등원 알림", en: "Not arrived" },
      body: {
        ko: `${academyName} ${time.ko} 수업에 ${childName} 학생의 등원 기록이 아직 없어요.`,
        en: `${childName} hasn't checked in for the ${time.en} class at ${academyName}.`,
      },
    };
  });
  return enqueueNotifications(context, "notArrived", contents);
}
