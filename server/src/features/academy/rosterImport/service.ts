import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import type { Context } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { readPastedText, readUploadedFile } from "../../../spreadsheets/readUpload.ts";
import { formatSeoulDate, formatSeoulMonth } from "../../../time/seoulTime.ts";
import { upsertClass } from "../classes/timetableQueries.ts";
import { lockRosterSize } from "../roster/queries.ts";
import type { Roster } from "../roster/schemas.ts";
import { addRosterEntries, getMemberRoster } from "../roster/service.ts";
import { MAX_CLASS_COUNT } from "../rosterEntries/limits.ts";
import { guessColumns } from "./guessColumns.ts";
import { readStudent } from "./readStudent.ts";
import { createClassNameResolver, createSkipCheck } from "./rowRules.ts";
import type { ImportPreview, ImportRequest, ImportTable, SheetSource } from "./schemas.ts";

export async function readRosterSheets({ clock }: Context, source: SheetSource) {
  const textSheets = await ("text" in source
    ? readPastedText(source.text)
    : readUploadedFile(Buffer.from(source.fileBase64, "base64")));
  const oversizedSheetNames = textSheets.filter(({ rows }) => !rows).map(({ name }) => name);
  const sheets = [];
  for (const { name, rows } of textSheets) {
    await setImmediate();
    const sheet = { name, ...guessColumns(rows ?? [], formatSeoulDate(clock.now())) };
    if (sheet.table.rows.length > 0) sheets.push(sheet);
  }

  if (sheets.length > 0) return { sheets, oversizedSheetNames };
  if (oversizedSheetNames.length > 0)
    throw new ApiError("sheetTooLarge", "every sheet with rows exceeds a limit");
  throw new ApiError("sheetEmpty", "no sheet has a row below its header");
}

async function planImport({ clock }: Context, roster: Roster, { columns, rows }: ImportTable) {
  const today = formatSeoulDate(clock.now());
  const findSkipReason = createSkipCheck(roster.entries);
  const resolveClassNames = createClassNameResolver(roster.classes.map(({ name }) => name));
  const preview: ImportPreview = { students: [], skippedRows: [] };
  for (const row of rows) {
    // Lets other requests run between the rows of a large table.
    await setImmediate();
    const student = readStudent(row, columns, today);
    const reason = findSkipReason(student);
    if (reason) {
      const text = student.name || row.cells.join(" ").trim();
      preview.skippedRows.push({ rowNumber: row.rowNumber, text, reason });
    } else {
      preview.students.push({ ...student, classNames: resolveClassNames(student.classNames) });
    }
  }
  return preview;
}

export async function previewRosterImport(
  context: Context,
  member: AcademyMember,
  table: ImportTable,
) {
  return planImport(context, await getMemberRoster(context, member), table);
}

/** Returns the academy's classes, after adding each of `names` that it lacks, without a timetable. */
async function addMissingClasses(
  { db, clock }: Context,
  accountId: string,
  classes: Roster["classes"],
  names: string[],
) {
  const newClasses = [...new Set(names)]
    .filter((name) => classes.every((existing) => existing.name !== name))
    .map((name) => ({ id: randomUUID(), name, slots: [] }));
  if (classes.length + newClasses.length > MAX_CLASS_COUNT) {
    throw new ApiError("tooManyImportedClasses", `an academy can have ${MAX_CLASS_COUNT} classes`);
  }
  for (const newClass of newClasses)
    await upsertClass(db, accountId, newClass, formatSeoulDate(clock.now()));
  return [...classes, ...newClasses];
}

/** Plans again under the roster's lock, so that a repeated or concurrent request adds nobody twice. */
export async function importRoster(
  context: Context,
  member: AcademyMember,
  request: ImportRequest,
) {
  await lockRosterSize(context.db, member.accountId);
  const roster = await getMemberRoster(context, member);
  const plan = await planImport(context, roster, request.table);
  const students = plan.students.filter(({ rowNumber }) => request.rowNumbers.includes(rowNumber));
  if (students.length === 0) return { addedCount: 0 };

  const classNames = students.flatMap((student) => student.classNames);
  const classes = await addMissingClasses(context, member.accountId, roster.classes, classNames);
  const currentMonth = formatSeoulMonth(context.clock.now());
  const entries = students.map((student) => ({
    ...student,
    id: randomUUID(),
    enrolledOn: student.enrolledOn ?? request.defaultEnrolledOn,
    classIds: classes.filter(({ name }) => student.classNames.includes(name)).map(({ id }) => id),
    paymentDay: student.paymentDay ?? request.defaultPaymentDay,
    paidMonth: request.paidRowNumbers.includes(student.rowNumber) ? currentMonth : undefined,
  }));
  await addRosterEntries(context, member, entries);
  return { addedCount: entries.length };
}
