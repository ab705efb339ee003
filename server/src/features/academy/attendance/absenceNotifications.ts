import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { formatSessionTime } from "../classes/notifications.ts";
import type { AbsenceReport } from "./sessionSchemas.ts";
import { findLinkedStudent, type Participant } from "./studentDays.ts";

type AbsenceKind = AbsenceReport["kind"];

const KIND_LABELS: Record<AbsenceKind, LocalizedText> = {
  absent: { ko: "결석", en: "absence" },
  late: { ko: "지각", en: "late arrival" },
};

function addressMembers({ student, classSession }: Participant) {
  return {
    kind: "absenceReport" as const,
    recipients: "members" as const,
    permission: "manageAttendance" as const,
    accountId: student.accountId,
    academyId: student.academyId,
    classIds: [classSession.classId],
  };
}

/** The reason stays out of the text, which a locked phone shows. */
export function notifyAbsenceReported(
  context: DatabaseContext,
  participant: Participant,
  kind: AbsenceKind,
) {
  const { studentName } = participant.student;
  const { className } = participant.classSession;
  const time = formatSessionTime(participant.classSession);
  const prediction = kind === "absent" ? "will miss" : "will be late for";
  return enqueueNotification(context, {
    ...addressMembers(participant),
    title: { ko: `${KIND_LABELS[kind].ko} 알림`, en: `Reported ${KIND_LABELS[kind].en}` },
    body: {
      ko: `${studentName} 학생이 ${time.ko} ${className} 수업에 ${KIND_LABELS[kind].ko}할 예정이에요.`,
      en: `${studentName} ${prediction} ${className} on ${time.en}.`,
    },
  });
}

export function notifyReportWithdrawn(context: DatabaseContext, participant: Participant) {
  const { studentName } = participant.student;
  const { className } = participant.classSession;
  const time = formatSessionTime(participant.classSession);
  return enqueueNotification(context, {
    ...addressMembers(participant),
    title: { ko: "결석·지각 알림 취소", en: "Report withdrawn" },
    body: {
      ko: `${studentName} 학생이 ${time.ko} ${className} 수업에 제시간에 올 예정이에요.`,
      en: `${studentName} is expected on time for ${className} on ${time.en}.`,
    },
  });
}

/** Skips a family that was linked after the report. */
export async function notifyDecision(
  context: DatabaseContext,
  { student, classSession }: Participant,
  report: AbsenceReport,
) {
  const linkedStudent = findLinkedStudent(student);
  if (!linkedStudent || report.reportedAt < (student.readableFrom ?? "")) return;
  const { childId, childName, academyId, academyName } = linkedStudent;
  const label = KIND_LABELS[report.kind];
  const time = formatSessionTime(classSession);
  const outcome =
    report.decision === "excused"
      ? { ko: "사유를 인정했어요", en: "is excused" }
      : { ko: `알림을 확인했어요. ${label.ko}으로 기록돼요`, en: "is noted, but not excused" };
  await enqueueNotification(context, {
    kind: "absenceDecision",
    recipients: "guardians",
    childId,
    academyId,
    title: { ko: `${label.ko} 알림 확인`, en: "Your report was answered" },
    body: {
      ko: `${academyName}에서 ${childName} 학생의 ${time.ko} 수업 ${label.ko} ${outcome.ko}.`,
      en: `${childName}'s ${label.en} at ${academyName} on ${time.en} ${outcome.en}.`,
    },
  });
}
