import type { DatabaseContext } from "../../../dependencies.ts";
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
import type { SheetDefinition } from "./SheetDefinition.ts";

const LEDGER_SHEETS = [INVOICE_SHEET, INCOME_SHEET];
const ALL_SHEETS = [REGISTER_SHEET, ATTENDANCE_SHEET, GRADE_SHEET, ...LEDGER_SHEETS];

async function createWorkbook(
  { db, clock }: DatabaseContext,
  accountId: string,
  language: Language,
  sheets: SheetDefinition[],
): Promise<Buffer> {
  const rows = await listRegisterRows(db, accountId, formatSeoulDate(clock.now()));
  const students = new Map(rows.map((row, index) => [row.id, { ...row, number: index + 1 }]));
  return writeWorkbook(
    sheets.map(({ name, columns, listRows }) => ({
      name: name[language],
      columns: columns.map((column) => ({ title: column[language], width: column.width })),
      batches: listRows({ db, clock, accountId, language, students }),
    })),
  );
}

export async function exportRecords(
  context: DatabaseContext,
  owner: AcademyMember,
  language: Language,
) {
  const { accountId } = owner;
  const workbook = await createWorkbook(context, accountId, language, ALL_SHEETS);
  await recordAuditEvent(context, owner, { action: "recordsExported", accountId });
  return workbook;
}

export async function exportClosedLedger(context: DatabaseContext, accountId: string) {
  if (!(await isAccountClosed(context.db, accountId))) {
    throw new OperatorError(`accountId ${accountId} is not a closed academy account.`);
  }
  const workbook = await createWorkbook(context, accountId, "ko", LEDGER_SHEETS);
  await recordAuditEvent(context, "operator", { action: "recordsExported", accountId });
  return workbook;
}
