import type { Language, LocalizedText } from "../../../domain/enums.ts";
import type { SheetRow } from "../../../spreadsheets/writeWorkbook.ts";
import { formatSeoulMonth, formatSeoulTime, listMonths } from "../../../time/seoulTime.ts";
import type { AttendanceMonth, MonthDay } from "../attendance/daySchemas.ts";
import { listAttendanceMonths } from "../attendance/monthService.ts";
import type { AttendanceStatus } from "../attendance/sessionSchemas.ts";
import { findFirstAttendanceMonth } from "./queries.ts";
import {
  listStudentBatches,
  listStudentCells,
  STUDENT_COLUMNS,
  type SheetDefinition,
} from "./SheetDefinition.ts";

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_value, index) => index + 1);

/** A session that has not ended has no status yet. */
const STATUS_NAMES: Record<AttendanceStatus, LocalizedText | null> = {
  present: { ko: "출석", en: "Present" },
  late: { ko: "지각", en: "Late" },
  absent: { ko: "결석", en: "Absent" },
  excused: { ko: "인정 결석", en: "Excused" },
  unrecorded: { ko: "기록 없음", en: "Unrecorded" },
  cancelled: { ko: "휴강", en: "Cancelled" },
  closed: { ko: "쉬는 날", en: "Closed" },
  upcoming: null,
  notArrived: null,
};

/** Returns "출석 15:52–18:03". */
function describeDay({ classSessions, events }: MonthDay, language: Language): string {
  const statuses = classSessions.flatMap(({ status }) => STATUS_NAMES[status]?.[language] ?? []);
  const times = events.map(({ at }) => formatSeoulTime(new Date(at)));
  return `${statuses.join(", ")} ${times.join("–")}`.trim();
}

function listMonthCells({ summary, days }: AttendanceMonth, language: Language): SheetRow {
  const textsByDay = new Map(
    days.map((day) => [Number(day.date.slice(8)), describeDay(day, language)]),
  );
  return [
    summary.attendedCount - summary.lateCount,
    summary.lateCount,
    summary.absentCount,
    summary.excusedCount,
    summary.unrecordedCount,
    ...DAYS_OF_MONTH.map((day) => textsByDay.get(day) ?? null),
  ];
}

/** One row for each student and month, with a column for each day. */
export const ATTENDANCE_SHEET: SheetDefinition = {
  name: { ko: "출석부", en: "Attendance" },
  columns: [
    ...STUDENT_COLUMNS,
    { ko: "월", en: "Month", width: 10 },
    { ko: "출석", en: "Present", width: 8 },
    { ko: "지각", en: "Late", width: 8 },
    { ko: "결석", en: "Absent", width: 8 },
    { ko: "인정 결석", en: "Excused", width: 10 },
    { ko: "기록 없음", en: "Unrecorded", width: 11 },
    ...DAYS_OF_MONTH.map((day) => ({ ko: `${day}일`, en: String(day), width: 18 })),
  ],
  async *listRows(context) {
    const firstMonth = await findFirstAttendanceMonth(context.db, context.accountId);
    if (!firstMonth) return;
    for (const month of listMonths(firstMonth, formatSeoulMonth(context.clock.now()))) {
      for (const rosterEntryIds of listStudentBatches(context)) {
        const attendances = await listAttendanceMonths(context, { rosterEntryIds }, month);
        yield attendances
          .filter(({ days }) => days.length > 0)
          .map((attendance) => [
            ...listStudentCells(context, attendance.rosterEntryId),
            month,
            ...listMonthCells(attendance, context.language),
          ]);
      }
    }
  },
};
