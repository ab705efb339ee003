import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { QueuedEdit } from "../../state/queuedEdits";
import { formatInstant } from "../dates";

export type RollCallStudent = Schemas["RollCallStudent"] & { isPending?: boolean };

function hasRecord({ isMarked, arrival, report }: RollCallStudent): boolean {
  return isMarked || arrival !== null || report !== null;
}

/** A student whom no edit names keeps their identity, so their row does not render again. */
export function applyMarkEdits(
  { classSession, students }: Schemas["RollCall"],
  edits: QueuedEdit<"updateRollCall">[],
): RollCallStudent[] {
  const studentsById = new Map<string, RollCallStudent>(
    students.map((student) => [student.id, student]),
  );
  for (const { input, status: editStatus } of edits) {
    if (input.path.classSessionId !== classSession.id || input.path.date !== classSession.date)
      continue;
    for (const { rosterEntryId, status } of input.body.marks) {
      const student = studentsById.get(rosterEntryId);
      if (!student || (input.body.keepsRecords && hasRecord(student))) continue;
      studentsById.set(rosterEntryId, {
        ...student,
        status: status ?? student.unmarkedStatus,
        isMarked: status !== null,
        markedByName: null,
        isPending: editStatus === "pending",
      });
    }
  }
  return [...studentsById.values()];
}

export function isUnchecked(status: Schemas["AttendanceStatus"]): boolean {
  return status === "upcoming" || status === "notArrived" || status === "unrecorded";
}

/** The students of "everyone else is present". A reported absence or delay needs its own mark. */
export function listRemainingStudents(students: RollCallStudent[]): RollCallStudent[] {
  return students.filter(({ status, report }) => isUnchecked(status) && report === null);
}

/** Returns where the student's status comes from, or what to do without one. */
export function describeStatusSource({
  status,
  arrival,
  report,
  isMarked,
  markedByName,
  isPending,
}: RollCallStudent) {
  if (isPending) return t("common.pending");
  if (arrival)
    return `${formatInstant(arrival.at, "time")} ${t(`rollCall.source.${arrival.source}`)}`;
  if (report)
    return t(`rollCall.reported.${report.kind}`, {
      reason: t(`absenceReports.reason.${report.reason}`),
    });
  if (markedByName) return t("rollCall.markedBy", { name: markedByName });
  if (isMarked) return t("rollCall.marked");
  if (status === "upcoming") return t("attendance.presence.upcoming");
  return t(status === "unrecorded" ? "rollCall.unchecked" : "rollCall.callGuardian");
}
