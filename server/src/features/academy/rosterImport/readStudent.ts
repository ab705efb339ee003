import { convertCellToText } from "../../../spreadsheets/cellText.ts";
import {
  MAX_CLASSES_PER_ENTRY,
  MAX_CONTACT_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "../rosterEntries/limits.ts";
import type { Contact } from "../rosterEntries/schemas.ts";
import {
  parseFee,
  parseGrade,
  parsePaymentDay,
  parsePhones,
  parseStatus,
  splitClassNames,
} from "./cellParsers.ts";
import { parseDate } from "./parseDate.ts";
import {
  MAX_VALUE_LENGTH,
  type ImportColumn,
  type ImportedStudent,
  type ImportField,
  type ImportRow,
} from "./schemas.ts";

const PLACEHOLDER_PATTERN = /^(|[-–.x]|없음|n\/a)$/i;

interface Cell extends ImportColumn {
  text: string;
}

const RELATIONS_BY_FIELD = {
  motherPhone: "mother",
  fatherPhone: "father",
  guardianPhone: "guardian",
  studentPhone: "student",
} as const;

/** Returns false, and leaves the field unchanged, when `value` is null. */
function setField<Field extends keyof ImportedStudent>(
  student: ImportedStudent,
  field: Field,
  value: ImportedStudent[Field] | null,
): boolean {
  if (value === null) return false;
  student[field] = value;
  return true;
}

function appendContacts(contacts: Contact[], text: string, relation: Contact["relation"]) {
  const phones = parsePhones(text);
  if (!phones || contacts.length + phones.length > MAX_CONTACT_COUNT) return null;
  return [...contacts, ...phones.map((phone) => ({ relation, phone }))];
}

function appendClassNames(classNames: string[], text: string) {
  const names = [...classNames, ...splitClassNames(text)];
  const isValid =
    names.length <= MAX_CLASSES_PER_ENTRY && names.every(({ length }) => length <= MAX_NAME_LENGTH);
  return isValid ? names : null;
}

/** Stores the cell in its field of `student`. Returns false when the cell is unreadable. */
function storeCell(
  student: ImportedStudent,
  { field, heading, text }: Cell,
  { school, today }: { school: string | undefined; today: string },
): boolean {
  if (field === "name" || field === "note" || field === "ignored") return true;
  if (text.length > MAX_VALUE_LENGTH) return false;
  switch (field) {
    case "school":
      return setField(student, field, text.length <= MAX_NAME_LENGTH ? text : null);
    case "grade":
      return setField(student, field, parseGrade(text, school));
    case "amountKRW":
      return setField(student, field, parseFee(text, heading));
    case "paymentDay":
      return setField(student, field, parsePaymentDay(text));
    case "birthDate":
    case "enrolledOn":
      return setField(student, field, parseDate(text, today));
    case "status":
      return setField(student, field, parseStatus(text));
    case "classes":
      return setField(student, "classNames", appendClassNames(student.classNames, text));
    default:
      return setField(
        student,
        "contacts",
        appendContacts(student.contacts, text, RELATIONS_BY_FIELD[field]),
      );
  }
}

/** Omits the empty cells and the placeholders. */
function listCells(row: ImportRow, columns: ImportColumn[]): Cell[] {
  return columns
    .map(({ field, heading }, index) => ({
      field,
      heading: convertCellToText(heading),
      text: convertCellToText(row.cells[index]),
    }))
    .filter(({ text }) => !PLACEHOLDER_PATTERN.test(text));
}

function createStudent(rowNumber: number, name: string): ImportedStudent {
  return {
    rowNumber,
    name,
    school: null,
    grade: null,
    birthDate: null,
    contacts: [],
    note: null,
    status: "active",
    enrolledOn: null,
    paymentDay: null,
    amountKRW: null,
    classNames: [],
    unreadCells: [],
  };
}

function formatNoteLine({ heading, text }: Cell): string {
  return /^(|비고|메모|notes?|memo)$/i.test(heading) ? text : `${heading}: ${text}`;
}

/** A contact stores only digits, so words such as the number's owner need the note. */
function isAnnotatedPhone({ field, text }: Cell): boolean {
  return field.endsWith("Phone") && /\p{L}/u.test(text);
}

/** The text beyond MAX_NOTE_LENGTH is reported as unread. */
function storeNote(student: ImportedStudent, cells: Cell[]): void {
  const note = cells.map(formatNoteLine).join("\n");
  student.note = note.slice(0, MAX_NOTE_LENGTH).toWellFormed() || null;
  if (note.length > MAX_NOTE_LENGTH)
    student.unreadCells.push({ field: "note", text: note.slice(MAX_NOTE_LENGTH) });
}

/** A cell that cannot be read is reported and kept in the note, so that nothing is lost. */
export function readStudent(
  row: ImportRow,
  columns: ImportColumn[],
  today: string,
): ImportedStudent {
  const cells = listCells(row, columns);
  const findText = (field: ImportField) => cells.find((cell) => cell.field === field)?.text;
  const student = createStudent(row.rowNumber, findText("name") ?? "");
  const school = findText("school");

  const noteCells: Cell[] = [];
  for (const cell of cells) {
    const isRead = storeCell(student, cell, { school, today });
    if (!isRead) student.unreadCells.push({ field: cell.field, text: cell.text });
    if (!isRead || cell.field === "note" || isAnnotatedPhone(cell)) noteCells.push(cell);
  }
  storeNote(student, noteCells);
  return student;
}
