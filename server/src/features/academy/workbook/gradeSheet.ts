import { SUBJECT_NAMES } from "../../../domain/subjectNames.ts";
import { listGradeRows } from "./queries.ts";
import {
  listStudentBatches,
  listStudentCells,
  STUDENT_COLUMNS,
  type SheetDefinition,
} from "./SheetDefinition.ts";

export const GRADE_SHEET: SheetDefinition = {
  name: { ko: "성적", en: "Grades" },
  columns: [
    ...STUDENT_COLUMNS,
    { ko: "날짜", en: "Date", width: 12 },
    { ko: "과목", en: "Subject", width: 12 },
    { ko: "시험", en: "Test", width: 26 },
    { ko: "점수", en: "Score", width: 8 },
    { ko: "만점", en: "Out of", width: 8 },
    { ko: "의견", en: "Comment", width: 50 },
  ],
  async *listRows(context) {
    for (const rosterEntryIds of listStudentBatches(context)) {
      yield (await listGradeRows(context.db, rosterEntryIds)).map((grade) => [
        ...listStudentCells(context, grade.rosterEntryId),
        grade.date,
        SUBJECT_NAMES[grade.subject][context.language],
        grade.title,
        grade.score,
        grade.maxScore,
        grade.comment,
      ]);
    }
  },
};
