import type { Schemas } from "../../src/api/types";

/** Builds a session from 16:00 to 18:00 that has not started. */
export function buildStudentSession(
  overrides: Partial<Schemas["StudentSession"]> = {},
): Schemas["StudentSession"] {
  const className = overrides.className ?? "중1 정규반";
  return {
    id: `session-${className}`,
    classId: `class-${className}`,
    className,
    date: "2027-01-08",
    start: "16:00",
    end: "18:00",
    isAllDay: false,
    kind: "regular",
    state: "scheduled",
    originalDate: null,
    note: "",
    status: "upcoming",
    report: null,
    ...overrides,
  };
}

export function buildSessionSummary(
  overrides: Partial<Schemas["ClassSessionSummary"]> = {},
): Schemas["ClassSessionSummary"] {
  return { studentCount: 8, attendedCount: 0, absentCount: 0, ...buildStudentSession(overrides) };
}

/** Builds a scan at `time` (HH:mm) in Seoul. */
export function buildAttendanceEvent(
  kind: Schemas["AttendanceKind"],
  time: string,
): Schemas["AttendanceEvent"] {
  const at = new Date(`2027-01-08T${time}+09:00`).toISOString();
  return { id: `${kind}-${time}`, kind, at, source: "scan", distanceM: 12, isCorrected: false };
}

export function buildAbsenceReport(): Schemas["AbsenceReport"] {
  return {
    kind: "absent",
    reason: "sick",
    note: "",
    decision: "pending",
    reportedAt: "2027-01-08T03:00:00.000Z",
  };
}

export function buildChildDay(
  overrides: Partial<Schemas["ChildAttendanceDay"]> = {},
): Schemas["ChildAttendanceDay"] {
  return {
    childId: "child",
    childName: "지우",
    academyId: "academy",
    academyName: "한걸음수학학원",
    subject: "math",
    classSessions: [buildStudentSession()],
    events: [],
    ...overrides,
  };
}

export function buildBookEntry(
  overrides: Partial<Schemas["AttendanceBookEntry"]> = {},
): Schemas["AttendanceBookEntry"] {
  const name = overrides.name ?? "김지우";
  return {
    id: `entry-${name}`,
    name,
    classSessions: [buildStudentSession()],
    events: [],
    ...overrides,
  };
}

export function buildRollCallStudent(
  overrides: Partial<Schemas["RollCallStudent"]> = {},
): Schemas["RollCallStudent"] {
  const name = overrides.name ?? "김지우";
  return {
    id: `entry-${name}`,
    name,
    status: "unrecorded",
    unmarkedStatus: "unrecorded",
    isMarked: false,
    markedByName: null,
    isVisitor: false,
    arrival: null,
    report: null,
    ...overrides,
  };
}

export function buildAttendanceMonth(
  overrides: Partial<Schemas["AttendanceMonth"]> = {},
): Schemas["AttendanceMonth"] {
  return {
    rosterEntryId: "entry",
    studentName: "김지우",
    academyId: "academy",
    academyName: "한걸음수학학원",
    summary: {
      scheduledCount: 8,
      attendedCount: 6,
      lateCount: 0,
      absentCount: 2,
      excusedCount: 0,
      unrecordedCount: 0,
      extraVisitCount: 0,
      ratePercent: 75,
    },
    days: [],
    ...overrides,
  };
}
