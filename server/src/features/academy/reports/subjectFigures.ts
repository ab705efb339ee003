import { sumBy } from "../../../collections.ts";
import { subjectSchema, type Subject } from "../../../domain/enums.ts";
import { shiftMonth } from "../../../time/seoulTime.ts";
import type { Grade } from "../grades/schemas.ts";
import type { SubjectFigures } from "./schemas.ts";

type Score = Pick<Grade, "subject" | "date" | "score" | "max">;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function calculateAverage(values: number[]): number {
  return roundToTenth(sumBy(values, (value) => value) / values.length);
}

function listPercentages(grades: Score[], subject: Subject, month: string): number[] {
  return grades
    .filter((grade) => grade.subject === subject && grade.date.startsWith(month))
    .flatMap(({ score, max }) => (score === null ? [] : [(100 * score) / max]));
}

/** Returns the figures of each subject that has a score in `period` (YYYY-MM). */
export function calculateSubjectFigures(grades: Score[], period: string): SubjectFigures[] {
  const previousPeriod = shiftMonth(period, -1);
  return subjectSchema.options.flatMap((subject) => {
    const percentages = listPercentages(grades, subject, period);
    if (percentages.length === 0) return [];
    const average = calculateAverage(percentages);
    const previousPercentages = listPercentages(grades, subject, previousPeriod);
    const change =
      previousPercentages.length > 0
        ? roundToTenth(average - calculateAverage(previousPercentages))
        : null;
    return [{ subject, scoreCount: percentages.length, average, change }];
  });
}
