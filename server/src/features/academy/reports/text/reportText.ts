import type { Language } from "../../../../domain/enums.ts";
import type { ReportFigures, SubjectFigures } from "../schemas.ts";
import { englishPhrases } from "./englishPhrases.ts";
import { koreanPhrases } from "./koreanPhrases.ts";
import type { ReportPhrases, ScoreTrend } from "./ReportPhrases.ts";

const PHRASES: Record<Language, ReportPhrases> = { ko: koreanPhrases, en: englishPhrases };

const LOW_ATTENDANCE_PERCENT = 70;
/** A smaller change of a subject's average counts as steady. */
const MIN_TREND_CHANGE = 2;

export interface ReportInput {
  academyName: string;
  studentName: string;
  period: string;
  language: Language;
  figures: ReportFigures;
  /** The teacher's comments on the period's grades. */
  comments: string[];
}

type SummaryInput = Pick<ReportInput, "figures" | "language">;

function getScoreTrend(subjects: SubjectFigures[]): ScoreTrend {
  const changes = subjects.map(({ change }) => change).filter((change) => change !== null);
  if (changes.length === 0) return "unknown";
  const hasRisen = changes.some((change) => change >= MIN_TREND_CHANGE);
  const hasFallen = changes.some((change) => change <= -MIN_TREND_CHANGE);
  if (hasRisen) return hasFallen ? "mixed" : "rising";
  return hasFallen ? "falling" : "steady";
}

/** Without scores it does not mention tests, which also suits a preschool student. */
function writeBuiltInSummary({
  figures: { attendance, subjects },
  language,
}: SummaryInput): string {
  const phrases = PHRASES[language];
  const attendanceSentences = [phrases.describeAttendance(attendance)];
  const { lateCount, excusedCount, unrecordedCount, ratePercent } = attendance;
  if (lateCount) attendanceSentences.push(phrases.describeLateArrivals(lateCount));
  if (excusedCount) attendanceSentences.push(phrases.describeExcusedAbsences(excusedCount));
  if (unrecordedCount)
    attendanceSentences.push(phrases.describeUnrecordedSessions(unrecordedCount));
  if (ratePercent !== null && ratePercent < LOW_ATTENDANCE_PERCENT) {
    attendanceSentences.push(phrases.lowAttendanceRemark);
  }
  const paragraphs = [attendanceSentences.join(" ")];
  if (subjects.length > 0) {
    paragraphs.push(
      [...subjects.map(phrases.describeSubject), phrases.scaleRemark].join(" "),
      phrases.trendRemarks[getScoreTrend(subjects)],
    );
  }
  return paragraphs.join("\n\n");
}

/** Surrounds `summary` with the parts that can contain names, which a model never receives. */
export function writeReportBody(input: ReportInput, summary = writeBuiltInSummary(input)): string {
  const phrases = PHRASES[input.language];
  const paragraphs = [phrases.formatGreeting(input), summary];
  if (input.comments.length > 0) {
    const commentLines = input.comments.map((comment) => `· ${comment}`);
    paragraphs.push([phrases.commentsHeading, ...commentLines].join("\n"));
  }
  return [...paragraphs, phrases.closing].join("\n\n");
}

/** Updates the summary inside an edited `body`. A summary that a member reworded stays as it is. */
export function replaceBuiltInSummary(
  body: string,
  previous: SummaryInput,
  current: SummaryInput,
): string {
  return body.replace(writeBuiltInSummary(previous), () => writeBuiltInSummary(current));
}
