import { getLaterDate, UNKNOWN_DATE } from "../sourceDate.ts";
import { getFieldDate, RECORD_FIELDS, type DirectoryRecord } from "./directoryRecord.ts";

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
    const isStoredNewer =
      field in stored.fields && getFieldDate(stored, field) > incoming.sourceDate;
    const source = isStoredNewer || !(field in incoming.fields) ? stored : incoming;
    const text = source.fields[field];
    if (text === undefined) continue;

    merged.fields[field] = text;
    const fieldDate = getFieldDate(source, field);
    if (fieldDate < merged.sourceDate) merged.olderFieldDates[field] = fieldDate;
  }
  return merged;
}
