import type { AttendanceFigures, SubjectFigures } from "../schemas.ts";

/** The direction of all subjects together. "unknown" has no previous month to compare with. */
export type ScoreTrend = "rising" | "falling" | "mixed" | "steady" | "unknown";

/** The sentences of a report in one language. */
export interface ReportPhrases {
  formatGreeting: (report: { academyName: string; studentName: string; period: string }) => string;
  describeAttendance: (attendance: AttendanceFigures) => string;
  describeLateArrivals: (count: number) => string;
  describeExcusedAbsences: (count: number) => string;
  describeUnrecordedSessions: (count: number) => string;
  lowAttendanceRemark: string;
  describeSubject: (figures: SubjectFigures) => string;
  scaleRemark: string;
  trendRemarks: Record<ScoreTrend, string>;
  commentsHeading: string;
  closing: string;
}
