import sql, { type Sql } from "sql-template-tag";
import { bindJson } from "../../db/bindJson.ts";
import { executeInBatches } from "../../db/executeInBatches.ts";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../db/query.ts";
import { getSourceId, type DirectoryRecord } from "./directoryRecord.ts";
import type { NumberChange } from "./mergeOfficeRecords.ts";

export function listDirectoryRecords(db: Database, officeCodes: string[]) {
  return queryRows<DirectoryRecord>(
    db,
    sql`SELECT office_code AS "officeCode", registration_number AS "registrationNumber", fields,
               source_date AS "sourceDate", older_field_dates AS "olderFieldDates",
               last_listed_date AS "lastListedDate", is_closed AS "isClosed"
        FROM directory_records
        WHERE office_code = ANY(${officeCodes})`,
  );
}

function createRecordUpsert(records: DirectoryRecord[]): Sql {
  return sql`
    INSERT INTO directory_records (office_code, registration_number, fields, source_date,
                                   older_field_dates, last_listed_date, is_closed)
    SELECT * FROM jsonb_to_recordset(${bindJson(records)}) AS incoming (
      "officeCode" text, "registrationNumber" text, fields jsonb, "sourceDate" date,
      "olderFieldDates" jsonb, "lastListedDate" date, "isClosed" boolean)
    ON CONFLICT (office_code, registration_number) DO UPDATE
    SET fields = excluded.fields, source_date = excluded.source_date,
        older_field_dates = excluded.older_field_dates,
        last_listed_date = excluded.last_listed_date, is_closed = excluded.is_closed`;
}

export async function upsertDirectoryRecords(db: Database, records: DirectoryRecord[]) {
  await executeInBatches(db, records, createRecordUpsert);
}

/** Moves a record and its academy to a new registration number. The academy keeps its id. */
export async function changeRegistrationNumber(
  db: Database,
  officeCode: string,
  { formerNumber, newNumber }: NumberChange,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE directory_records SET registration_number = ${newNumber}
        WHERE office_code = ${officeCode} AND registration_number = ${formerNumber}`,
  );
  const formerSourceId = getSourceId({ officeCode, registrationNumber: formerNumber });
  const newSourceId = getSourceId({ officeCode, registrationNumber: newNumber });
  await executeStatement(
    db,
    sql`UPDATE academies SET source_id = ${newSourceId}, registration_number = ${newNumber}
        WHERE source_id = ${formerSourceId}`,
  );
}

export async function findRefreshDate(db: Database, officeCode: string): Promise<string | null> {
  const refresh = await queryOptionalRow<{ sourceDate: string }>(
    db,
    sql`SELECT source_date AS "sourceDate" FROM directory_refreshes
        WHERE office_code = ${officeCode}`,
  );
  return refresh?.sourceDate ?? null;
}

export async function advanceRefreshDate(db: Database, officeCode: string, sourceDate: string) {
  await executeStatement(
    db,
    sql`INSERT INTO directory_refreshes AS stored (office_code, source_date)
        VALUES (${officeCode}, ${sourceDate})
        ON CONFLICT (office_code) DO UPDATE SET source_date = excluded.source_date
        WHERE stored.source_date < excluded.source_date`,
  );
}
