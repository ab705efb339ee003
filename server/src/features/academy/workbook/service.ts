import { runInSnapshot } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import type { Language } from "../../../domain/enums.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { writeWorkbook } from "../../../spreadsheets/writeWorkbook.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { ATTENDANCE_SHEET } from "./attendanceSheet.ts";
import { GRADE_SHEET } from "./gradeSheet.ts";
import { INCOME_SHEET, INVOICE_SHEET } from "./ledgerSheets.ts";
import { isAccountClosed, listRegisterRows } from "./queries.ts";
import { REGISTER_SHEET } from "./registerSheet.ts";
import type { ExportContext, SheetDefinition } from "./SheetDefinition.ts";

const RECORD_SHEETS = [REGISTER_SHEET, ATTENDANCE_SHEET, GRADE_SHEET];

type WorkbookContext = Pick<Context, "pool" | "db" | "clock">;

function openSheet({ name, columns, listRows }: SheetDefinition, context: ExportContext) {
  const { language } = context;
  return {
    name: name[language],
    columns: columns.map((column) => ({ title: column[language], width: column.width })),
    batches: listRows(context),
  };
}

async function readSheet(definition: SheetDefinition, context: ExportContext) {
  const sheet = openSheet(definition, context);
  const batches = [];
  for await (const rows of sheet.batches) batches.push(rows);
  return { ...sheet, batches };
}

/** Reads from one snapshot, so that a concurrent payment is on both sheets or on neither. */
function readLedger({ pool, clock }: WorkbookContext, accountId: string, language: Language) {
  return runInSnapshot(pool, async (db) => {
    const rows = await listRegisterRows(db, accountId, formatSeoulDate(clock.now()));
    const students = new Map(rows.map((row, index) => [row.id, { ...row, number: index + 1 }]));
    const context = { db, clock, accountId, language, students };
    const sheets = [
      await readSheet(INVOICE_SHEET, context),
      await readSheet(INCOME_SHEET, context),
    ];
    return { students, sheets };
  });
}

/** `recordSheets` take most of the time, so they are read without holding a connection. */
async function createWorkbook(
  context: WorkbookContext,
  accountId: string,
  language: Language,
  recordSheets: SheetDefinition[],
): Promise<Buffer> {
  const { students, sheets } = await readLedger(context, accountId, language);
  const exportContext = { db: context.db, clock: context.clock, accountId, language, students };
  return writeWorkbook([
    ...recordSheets.map((sheet) => openSheet(sheet, exportContext)),
    ...sheets,
  ]);
}

export async function exportRecords(
  context: WorkbookContext,
  owner: AcademyMember,
  language: Language,
) {
  const { accountId } = owner;
  const workbook = await createWorkbook(context, accountId, language, RECORD_SHEETS);
  await recordAuditEvent(context, owner, { action: "recordsExported", accountId });
  return workbook;
}

export async function exportClosedLedger(context: WorkbookContext, accountId: string) {
  if (!(await isAccountClosed(context.db, accountId))) {
    throw new OperatorError(`accountId ${accountId} is not a closed academy account.`);
  }
  const workbook = await createWorkbook(context, accountId, "ko", []);
  await recordAuditEvent(context, "operator", { action: "recordsExported", accountId });
  return workbook;
}
