import type { Column, Row } from "../files/columns.ts";
import { SkippedRow } from "../files/readRows.ts";
import { parseAddress } from "../parsers/address.ts";
import { findOfficeCode, OFFICE_CODES } from "../parsers/provinces.ts";
import { removeNumberFormat } from "../parsers/values.ts";
import { parseRowDate, type ImportDates } from "../sourceDate.ts";

/** The columns that are stored. Any other column, such as a founder's name, is never read. */
export const RECORD_FIELDS = [
  "name",
  "type",
  "status",
  "zone",
  "address",
  "addressDetail",
  "phone",
  "capacity",
  "realm",
  "category",
  "courseList",
  "tuitionText",
  "tuitionDisclosure",
  "openedOn",
] as const satisfies Column[];

export type RecordField = (typeof RECORD_FIELDS)[number];

export const REQUIRED_DIRECTORY_COLUMNS: Column[] = [
  "registrationNumber",
  "name",
  "type",
  "address",
];

// Some files have these columns and leave them blank in every row, so a blank is not a value.
const FIELDS_IGNORED_WHEN_BLANK: RecordField[] = [
  "courseList",
  "tuitionDisclosure",
  "status",
  "openedOn",
];

/** One academy's values in the NEIS directory. Dates are YYYY-MM-DD. */
export interface DirectoryRecord {
  officeCode: string;
  registrationNumber: string;
  fields: Partial<Record<RecordField, string>>;
  sourceDate: string;
  olderFieldDates: Partial<Record<RecordField, string>>;
  lastListedDate: string;
  isClosed: boolean;
}

// Real names start with the word too: 테스트프렙어학원.
const TEST_RECORD_PATTERN = /테스트(용|학원|(미술)?교습소)?\d*\)?$/;

export function getSourceId(
  record: Pick<DirectoryRecord, "officeCode" | "registrationNumber">,
): string {
  return `${record.officeCode}-${record.registrationNumber}`;
}

/** Names a record in a message to the operator. */
export function formatRecordLabel(record: DirectoryRecord): string {
  return `${record.fields.name ?? ""} (${getSourceId(record)})`;
}

export function getFieldDate(record: DirectoryRecord, field: RecordField): string {
  return record.olderFieldDates[field] ?? record.sourceDate;
}

function readRecordFields(row: Row): DirectoryRecord["fields"] {
  const fields: DirectoryRecord["fields"] = {};
  for (const field of RECORD_FIELDS) {
    const text = row[field];
    if (text === undefined || (text === "" && FIELDS_IGNORED_WHEN_BLANK.includes(field))) continue;
    fields[field] = text;
  }
  return fields;
}

export function parseDirectoryRow(row: Row, dates: ImportDates): DirectoryRecord | SkippedRow {
  const { name = "" } = row;
  const registrationNumber = removeNumberFormat(row.registrationNumber);
  if (!/^\d{1,20}$/.test(registrationNumber)) return new SkippedRow("학원지정번호 is not a number");
  if (name === "") return new SkippedRow("학원명 is blank");
  if (TEST_RECORD_PATTERN.test(name)) return new SkippedRow("test record");
  if (row.type !== "학원" && row.type !== "교습소") {
    return new SkippedRow("학원교습소명 is neither 학원 nor 교습소");
  }

  const address = parseAddress(row.address ?? "");
  if (!address) return new SkippedRow("도로명주소 names no province or district");
  const officeCode = row.officeCode
    ? row.officeCode.toUpperCase()
    : findOfficeCode(address.province, address.district);
  if (!officeCode || !OFFICE_CODES.includes(officeCode)) {
    return new SkippedRow("시도교육청코드 is not a known office code");
  }

  const sourceDate = parseRowDate(row, dates);
  if (sourceDate instanceof SkippedRow) return sourceDate;

  return {
    officeCode,
    registrationNumber,
    fields: readRecordFields(row),
    sourceDate,
    olderFieldDates: {},
    lastListedDate: sourceDate,
    isClosed: false,
  };
}
