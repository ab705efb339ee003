import { groupItems, splitIntoBatches } from "../../../collections.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { Language, LocalizedText } from "../../../domain/enums.ts";
import type { SheetRow } from "../../../spreadsheets/writeWorkbook.ts";
import type { RegisterRow } from "./queries.ts";

/** Other requests run between two batches. */
const STUDENT_BATCH_SIZE = 50;

export interface ExportContext extends DatabaseContext {
  accountId: string;
  language: Language;
  /** By rosterEntryId. The number identifies a student, and a namesake, on every sheet. */
  students: Map<string, RegisterRow & { number: number }>;
}

export interface SheetDefinition {
  name: LocalizedText;
  columns: (LocalizedText & { width: number })[];
  listRows: (context: ExportContext) => AsyncIterable<SheetRow[]> | Iterable<SheetRow[]>;
}

export const STUDENT_COLUMNS = [
  { ko: "번호", en: "No.", width: 7 },
  { ko: "이름", en: "Name", width: 14 },
];

export function listStudentCells({ students }: ExportContext, rosterEntryId: string): SheetRow {
  const student = students.get(rosterEntryId);
  return student ? [student.number, student.name] : [null, null];
}

/** In class order, so that a batch needs the sessions of only a few classes. */
export function listStudentBatches({ students }: ExportContext): Iterable<string[]> {
  const studentsByClass = groupItems(students.values(), ({ classNames }) => classNames.join());
  const rosterEntryIds = [...studentsByClass.values()].flat().map(({ id }) => id);
  return splitIntoBatches(rosterEntryIds, STUDENT_BATCH_SIZE);
}
