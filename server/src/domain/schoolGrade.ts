import { type ChildGrade, childGradeSchema } from "./enums.ts";

const GRADES = childGradeSchema.options;

interface CurrentGrade {
  grade: ChildGrade;
  /** True when a user must confirm it: a preschool child may have started school, or left high3. */
  needsConfirmation: boolean;
}

/** A school year starts on 1 March. `date` is YYYY-MM-DD or YYYY-MM. */
export function getSchoolYear(date: string): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5, 7) >= "03" ? year : year - 1;
}

/** Returns the grade on `date`, past or future, of a child who was in `grade` in `schoolYear`. */
export function getGradeOnDate(grade: ChildGrade, schoolYear: number, date: string): CurrentGrade {
  const elapsedYears = getSchoolYear(date) - schoolYear;
  if (grade === "adult") return { grade, needsConfirmation: false };
  if (grade === "preschool") return { grade, needsConfirmation: elapsedYears > 0 };

  const shiftedGrade = GRADES[Math.max(GRADES.indexOf(grade) + elapsedYears, 0)] ?? "adult";
  return { grade: shiftedGrade, needsConfirmation: shiftedGrade === "adult" };
}
