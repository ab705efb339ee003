import { t } from "i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { Schemas } from "../../api/types";
import type { RosterEntry } from "../../types/roster";
import { parseScore } from "./scores";

type SavedGrade = Schemas["Assessment"]["grades"][number];

/** One student's inputs, as typed. */
interface GradeRow {
  rosterEntryId: string;
  name: string;
  isPreschool: boolean;
  score: string;
  comment: string;
}

export interface GradeFormValues {
  title: string;
  subject: Schemas["Subject"] | null;
  date: string;
  max: string;
  rows: GradeRow[];
}

export function createGradeRow(
  { id, name, grade }: RosterEntry,
  savedGrade?: SavedGrade,
): GradeRow {
  const isPreschool = grade === "preschool";
  return {
    rosterEntryId: id,
    name,
    isPreschool,
    score: isPreschool ? "" : String(savedGrade?.score ?? ""),
    comment: savedGrade?.comment ?? "",
  };
}

/** Omits the grades of students who are no longer in `entries`. */
export function createSavedRows(entries: RosterEntry[], grades: SavedGrade[]): GradeRow[] {
  return entries.flatMap((entry) => {
    const grade = grades.find(({ rosterEntryId }) => rosterEntryId === entry.id);
    return grade ? [createGradeRow(entry, grade)] : [];
  });
}

export function hasInput({ score, comment }: GradeRow): boolean {
  return score.trim() !== "" || comment.trim() !== "";
}

/** Returns a row for each of `selectedIds`. A row with input stays, even if it is not selected. */
export function selectRows(
  rows: GradeRow[],
  entries: RosterEntry[],
  selectedIds: string[],
): GradeRow[] {
  const rowsByEntryId = new Map(rows.map((row) => [row.rosterEntryId, row]));
  const selectedIdSet = new Set(selectedIds);
  return entries.flatMap((entry) => {
    const row = rowsByEntryId.get(entry.id);
    if (row && hasInput(row)) return [row];
    return selectedIdSet.has(entry.id) ? [createGradeRow(entry)] : [];
  });
}

/** Returns null when no row after `rowIndex` takes a score. */
export function findNextScoreIndex(rows: GradeRow[], rowIndex: number): number | null {
  const nextIndex = rows.findIndex((row, index) => index > rowIndex && !row.isPreschool);
  return nextIndex === -1 ? null : nextIndex;
}

export function convertRowsToGrades(rows: GradeRow[]): SavedGrade[] {
  return rows.filter(hasInput).map(({ rosterEntryId, score, comment }) => ({
    rosterEntryId,
    score: parseScore(score),
    comment: comment.trim(),
  }));
}

function parseMax(text: string): number | null {
  const max = parseScore(text);
  if (max === null || !Number.isInteger(max)) return null;
  return max >= 1 && max <= fieldLimits.saveAssessment.max ? max : null;
}

export function validateMax(text: string): string | undefined {
  if (parseMax(text) !== null) return undefined;
  return t("grades.form.invalidMax", { limit: fieldLimits.saveAssessment.max });
}

export function validateScore(
  text: string,
  values: Pick<GradeFormValues, "max">,
): string | undefined {
  const score = parseScore(text);
  const max = parseMax(values.max);
  if (score === null) return t("grades.form.invalidScore");
  return max !== null && score > max ? t("grades.form.scoreAboveMax", { max }) : undefined;
}

/** `validateScore` for a score that may be empty. */
export function getScoreError(text: string, max: string): string | undefined {
  return text.trim() === "" ? undefined : validateScore(text, { max });
}

/** Also checks each score, because the form does not validate the field of an unmounted row. */
export function validateRows({
  rows,
  max,
}: Pick<GradeFormValues, "rows" | "max">): string | undefined {
  const invalidRow = rows.find(({ score }) => getScoreError(score, max) !== undefined);
  if (invalidRow) return t("grades.form.checkScore", { name: invalidRow.name });

  const gradeCount = rows.filter(hasInput).length;
  const limit = fieldLimits.saveAssessment.grades;
  if (gradeCount === 0) return t("grades.form.noGrades");
  return gradeCount > limit ? t("grades.form.tooManyGrades", { limit }) : undefined;
}
