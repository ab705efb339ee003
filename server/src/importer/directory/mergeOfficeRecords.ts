import { isDeepStrictEqual } from "node:util";
import { createUndatedFileError, UNKNOWN_DATE } from "../sourceDate.ts";
import { formatRecordLabel, RECORD_FIELDS, type DirectoryRecord } from "./directoryRecord.ts";
import { findRenumberings } from "./findRenumberings.ts";
import { mergeRecord } from "./mergeRecord.ts";

interface OfficeInput {
  incomingRecords: DirectoryRecord[];
  /** An invalid row still shows that its academy exists. */
  skippedNumbers: string[];
  /** The date of the office's newest complete refresh. */
  previousRefreshDate: string | null;
}

export interface NumberChange {
  formerNumber: string;
  newNumber: string;
}

/** Whether `incoming` contradicts `stored`. A field that `stored` lacks is only an addition. */
function hasConflict(stored: DirectoryRecord, incoming: DirectoryRecord): boolean {
  return (
    stored.isClosed ||
    stored.registrationNumber !== incoming.registrationNumber ||
    RECORD_FIELDS.some(
      (field) =>
        field in stored.fields &&
        field in incoming.fields &&
        stored.fields[field] !== incoming.fields[field],
    )
  );
}

/** Maps each known or renumbered registration number to its stored record. */
function matchStoredRecords(storedRecords: DirectoryRecord[], input: OfficeInput) {
  const { incomingRecords, skippedNumbers } = input;
  const storedByNumber = new Map(
    storedRecords.map((record) => [record.registrationNumber, record]),
  );
  const listedNumbers = new Set([
    ...skippedNumbers,
    ...incomingRecords.map((record) => record.registrationNumber),
  ]);
  const omittedRecords = new Set(
    storedRecords.filter((record) => !listedNumbers.has(record.registrationNumber)),
  );
  const unknownRecords = incomingRecords.filter(
    (record) => !storedByNumber.has(record.registrationNumber),
  );
  for (const { stored, incoming } of findRenumberings(unknownRecords, [...omittedRecords])) {
    storedByNumber.set(incoming.registrationNumber, stored);
    omittedRecords.delete(stored);
  }
  return { storedByNumber, omittedRecords: [...omittedRecords] };
}

/**
 * Returns all of an office's records after the input is merged. A record that does not change is
 * the same object as in `storedRecords`.
 */
export function mergeOfficeRecords(storedRecords: DirectoryRecord[], input: OfficeInput) {
  const { storedByNumber, omittedRecords } = matchStoredRecords(storedRecords, input);
  const recordsByFormerNumber = new Map(
    storedRecords.map((record) => [record.registrationNumber, record]),
  );

  for (const incoming of input.incomingRecords) {
    const stored = storedByNumber.get(incoming.registrationNumber);
    if (stored && incoming.sourceDate === UNKNOWN_DATE && hasConflict(stored, incoming)) {
      throw createUndatedFileError(`change ${formatRecordLabel(stored)}`);
    }
    const formerNumber = (stored ?? incoming).registrationNumber;
    const current = recordsByFormerNumber.get(formerNumber);
    const merged = mergeRecord(current, incoming, input.previousRefreshDate);
    if (!isDeepStrictEqual(merged, current)) recordsByFormerNumber.set(formerNumber, merged);
  }

  const numberChanges: NumberChange[] = [];
  for (const [formerNumber, { registrationNumber: newNumber }] of recordsByFormerNumber) {
    if (newNumber !== formerNumber) numberChanges.push({ formerNumber, newNumber });
  }
  return { records: [...recordsByFormerNumber.values()], omittedRecords, numberChanges };
}
