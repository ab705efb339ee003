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

interface RowContext {
  /** The fields that earlier cells of the row supplied. */
  student: ImportedStudent;
  school: string | undefined;
  today: string;
}

/** Returns one field of the student, whose value is null when the cell is unreadable. */
type CellReader = (
  cell: Cell,
  row: RowContext,
) => { [Field in keyof ImportedStudent]?: ImportedStudent[Field] | null };

function createPhoneReader(relation: Contact["relation"]): CellReader {
  return ({ text }, { student }) => {
    const phones = parsePhones(text);
    const contacts = phones && [
      ...student.contacts,
      ...phones.map((phone) => ({ relation, phone })),
    ];
    return { contacts: contacts && contacts.length <= MAX_CONTACT_COUNT ? contacts : null };
  };
}

const readClassNames: CellReader = ({ text }, { student }) => {
  const names = [...student.classNames, ...splitClassNames(text)];
  const isValid =
    names.length <= MAX_CLASSES_PER_ENTRY && names.every(({ length }) => length <= MAX_NAME_LENGTH);
  return { classNames: isValid ? names : null };
};

const CELL_READERS: Partial<Record<ImportField, CellReader>> = {
  school: ({ text }) => ({ school: text.length <= MAX_NAME_LENGTH ? text : null }),
  grade: ({ text }, { school }) => ({ grade: parseGrade(text, school) }),
  classes: readClassNames,
  motherPhone: createPhoneReader("mother"),
  fatherPhone: createPhoneReader("father"),
  guardianPhone: createPhoneReader("guardian"),
  studentPhone: createPhoneReader("student"),
  amountKRW: ({ text, heading }) => ({ amountKRW: parseFee(text, heading) }),
  paymentDay: ({ text }) => ({ paymentDay: parsePaymentDay(text) }),
  birthDate: ({ text }, { today }) => ({ birthDate: parseDate(text, today) }),
  enrolledOn: ({ text }, { today }) => ({ enrolledOn: parseDate(text, today) }),
  status: ({ text }) => ({ status: parseStatus(text) }),
};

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

/** A cell that cannot be read is reported and kept in the note, so that nothing is lost. */
export function readStudent(
  row: ImportRow,
  columns: ImportColumn[],
  today: string,
): ImportedStudent {
  const cells = columns
    .map(({ field, heading }, index) => ({
      field,
      heading: convertCellToText(heading),
      text: convertCellToText(row.cells[index]),
    }))
    .filter(({ text }) => !PLACEHOLDER_PATTERN.test(text));
  const findText = (field: ImportField) => cells.find((cell) => cell.field === field)?.text;
  const student = createStudent(row.rowNumber, findText("name") ?? "");
  const context = { student, school: findText("school"), today };

  const noteLines: string[] = [];
  for (const cell of cells) {
    const readCell = CELL_READERS[cell.field];
    if (cell.field === "note") noteLines.push(formatNoteLine(cell));
    if (!readCell) continue;
    const fields = cell.text.length <= MAX_VALUE_LENGTH ? readCell(cell, context) : null;
    if (fields && !Object.values(fields).includes(null)) {
      Object.assign(student, fields);
      if (isAnnotatedPhone(cell)) noteLines.push(formatNoteLine(cell));
    } else {
      student.unreadCells.push({ field: cell.field, text: cell.text });
      noteLines.push(formatNoteLine(cell));
    }
  }

  const note = noteLines.join("\n");
  if (note.length > MAX_NOTE_LENGTH)
    student.unreadCells.push({ field: "note", text: note.slice(MAX_NOTE_LENGTH) });
  return { ...student, note: note.slice(0, MAX_NOTE_LENGTH).toWellFormed() || null };
}
