import { format, parseISO } from "date-fns";
import { SUBJECT_NAMES } from "../../../../domain/subjectNames.ts";
import type { ReportPhrases } from "./ReportPhrases.ts";

function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export const englishPhrases: ReportPhrases = {
  formatGreeting: ({ academyName, studentName, period }) =>
    `Hello from ${academyName}. Here is how ${studentName} did in ${format(parseISO(period), "MMMM")}.`,

  describeAttendance({
    scheduledCount,
    attendedCount,
    excusedCount,
    unrecordedCount,
    extraVisitCount,
    ratePercent,
  }) {
    const visitDays = formatCount(extraVisitCount, "day");
    if (ratePercent === null) {
      return extraVisitCount > 0
        ? `Your child came to the academy on ${visitDays} during the month.`
        : "No classes counted toward attendance during the month.";
    }
    const classes = formatCount(scheduledCount, "scheduled class", "scheduled classes");
    const extraVisits =
      extraVisitCount > 0 ? ` Your child came in on ${visitDays} outside class.` : "";
    if (attendedCount === 0) return `No attendance was recorded for the ${classes}.${extraVisits}`;
    if (attendedCount === scheduledCount && !excusedCount && !unrecordedCount) {
      return `Attendance was perfect, at ${attendedCount} of ${classes}.${extraVisits}`;
    }
    return `Your child attended ${attendedCount} of ${classes}, an attendance rate of ${ratePercent}%.${extraVisits}`;
  },

  describeLateArrivals: (count) => `We recorded ${formatCount(count, "late arrival")}.`,
  describeExcusedAbsences: (count) => `We did not count ${formatCount(count, "excused absence")}.`,
  describeUnrecordedSessions: (count) =>
    `We did not count ${formatCount(count, "class", "classes")} with no attendance record.`,

  lowAttendanceRemark: "Coming regularly makes it easier to keep up, so we appreciate your help.",

  describeSubject({ subject, scoreCount, average, change }) {
    const name = SUBJECT_NAMES[subject].en;
    const result =
      scoreCount === 1
        ? `In ${name}, the score on the month's only test was ${average}`
        : `In ${name}, the average across ${scoreCount} tests was ${average}`;
    if (change === null) return `${result}.`;
    if (change === 0) return `${result}, the same as the previous month's average.`;
    const difference = formatCount(Math.abs(change), "point");
    return `${result}, ${change > 0 ? "up" : "down"} ${difference} from the previous month's average.`;
  },

  scaleRemark: "Scores are out of 100.",

  trendRemarks: {
    rising: "The effort is paying off, and it deserves plenty of praise at home.",
    falling:
      "Scores can move with the topic and its difficulty. Some encouragement at home will help keep confidence up.",
    mixed:
      "Please praise the progress, and encourage another look at missed questions where the score dipped.",
    steady: "Results are holding steady, and your support will help with the next step.",
    unknown: "We will follow progress from here.",
  },

  commentsHeading: "From the teacher",

  closing: "Please contact us any time with questions. Thank you.",
};
