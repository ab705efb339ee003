import { getLaterDate, UNKNOWN_DATE } from "../sourceDate.ts";
import {
  getFieldDate,
  RECORD_FIELDS,
  type DirectoryRecord,
  type RecordField,
} from "./directoryRecord.ts";

function selectFieldSource(
  stored: DirectoryRecord,
  incoming: DirectoryRecord,
  field: RecordField,
): DirectoryRecord {
  if (!(field in incoming.fields)) return stored;
  if (!(field in stored.fields)) return incoming;
  return getFieldDate(stored, field) > incoming.sourceDate ? stored : incoming;
}

/**
 * Takes each field from the newer record that has it; `incoming` wins a tie. `refreshDate` is the
 * office's newest complete refresh: a file older than that cannot show that an academy is open.
 */
export function mergeRecord(
  stored: DirectoryRecord | undefined,
  incoming: DirectoryRecord,
  refreshDate: string | null,
): DirectoryRecord {
  const isOutdated =
    refreshDate !== null &&
    incoming.lastListedDate !== UNKNOWN_DATE &&
    incoming.lastListedDate < refreshDate;
  if (!stored) return isOutdated ? { ...incoming, isClosed: true } : incoming;

  const lastListed = stored.lastListedDate > incoming.lastListedDate ? stored : incoming;
  const merged: DirectoryRecord = {
    ...stored,
    registrationNumber: lastListed.registrationNumber,
    fields: {},
    sourceDate: getLaterDate(stored.sourceDate, incoming.sourceDate),
    olderFieldDates: {},
    lastListedDate: getLaterDate(stored.lastListedDate, incoming.lastListedDate),
    isClosed: stored.isClosed && isOutdated,
  };
  for (const field of RECORD_FIELDS) {
    const source = selectFieldSource(stored, incoming, field);
    const text = source.fields[field];
    if (text === undefined) continue;

    merged.fields[field] = text;
    const fieldDate = getFieldDate(source, field);
    if (fieldDate < merged.sourceDate) merged.olderFieldDates[field] = fieldDate;
  }
  return merged;
}
