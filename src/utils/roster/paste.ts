import { fieldLimits } from "../../api/fieldLimits";
import type { Roster } from "../../types/roster";
import { normalizeName } from "../names";
import { getClassKey } from "./pasteClasses";
import { parseHeader, splitPastedLines, type Column, type PastedLine } from "./pasteLines";
import { parseColumnRow, parseFreeRows, type CellProblem, type PastedRow } from "./pasteRows";
import type { PastedValues } from "./pasteValues";

const TITLE_WORDS =
  /명단|명부|목록|현황|합계|소계|총계|학원$|^총( |\d|원?$)|\b(roster|list|total)\b/i;

type SkipReason = "titleRow" | "missingName" | "nameTooLong" | "duplicateRow" | "alreadyOnRoster";

type PastedStudent = PastedValues & { name: string };

export type PasteProblem = { line: PastedLine } & (
  { isSkipped: true; kind: SkipReason } | ({ isSkipped: false } & CellProblem)
);

/** A class that the pasted rows name and the timetable lacks. */
export interface MissingClass {
  name: string;
  studentCount: number;
}

type IndexedStudent = Pick<PastedStudent, "name" | "grade">;

/** Namesakes in different grades are different students. */
class StudentIndex {
  private readonly studentsByName = new Map<string, IndexedStudent[]>();

  constructor(students: IndexedStudent[] = []) {
    for (const student of students) this.addStudent(student);
  }

  addStudent(student: IndexedStudent): void {
    this.studentsByName.set(normalizeName(student.name), [...this.listNamesakes(student), student]);
  }

  hasStudent(student: IndexedStudent): boolean {
    return this.listNamesakes(student).some(
      ({ grade }) => !grade || !student.grade || grade === student.grade,
    );
  }

  private listNamesakes({ name }: IndexedStudent): IndexedStudent[] {
    return this.studentsByName.get(normalizeName(name)) ?? [];
  }
}

function countStudentsByClass(classNames: string[]): MissingClass[] {
  const classesByKey = new Map<string, MissingClass>();
  for (const name of classNames) {
    const missingClass = classesByKey.get(getClassKey(name)) ?? { name, studentCount: 0 };
    missingClass.studentCount += 1;
    classesByKey.set(getClassKey(name), missingClass);
  }
  return [...classesByKey.values()];
}

/** Reads rows that were copied from a spreadsheet or a chat, and names each problem. */
export function parseRosterPaste(text: string, { classes, entries }: Roster) {
  const students: PastedStudent[] = [];
  const problems: PasteProblem[] = [];
  const missingClassNames: string[] = [];
  const rosterIndex = new StudentIndex(entries);
  const pasteIndex = new StudentIndex();

  function findSkipReason({ name, values }: PastedRow, line: PastedLine): SkipReason | null {
    const hasValues = Object.keys(values).length > 0;
    if (TITLE_WORDS.test(name) || ((!hasValues || name === "") && TITLE_WORDS.test(line.text)))
      return "titleRow";
    if (name === "") return "missingName";
    if (name.length > fieldLimits.updateRosterEntry.name) return "nameTooLong";
    if (rosterIndex.hasStudent({ name, ...values })) return "alreadyOnRoster";
    return pasteIndex.hasStudent({ name, ...values }) ? "duplicateRow" : null;
  }

  function addRow(row: PastedRow, line: PastedLine): void {
    const kind = findSkipReason(row, line);
    if (kind) {
      problems.push({ line, kind, isSkipped: true });
      return;
    }
    const student = { name: row.name, ...row.values };
    students.push(student);
    pasteIndex.addStudent(student);
    missingClassNames.push(...row.missingClassNames);
    for (const problem of row.problems) problems.push({ ...problem, line, isSkipped: false });
  }

  const lines = splitPastedLines(text);
  const firstHeaderIndex = lines.findIndex((line) => parseHeader(line) !== null);
  let columns: Column[] | null = null;

  for (const [index, line] of lines.entries()) {
    const header = parseHeader(line);
    if (header) columns = line.cells.length > 1 ? header : null;
    else if (index < firstHeaderIndex) problems.push({ line, kind: "titleRow", isSkipped: true });
    else if (columns && line.cells.length > 1)
      addRow(parseColumnRow(line.cells, columns, classes), line);
    else for (const row of parseFreeRows(line.cells, classes)) addRow(row, line);
  }
  return { students, problems, missingClasses: countStudentsByClass(missingClassNames) };
}
