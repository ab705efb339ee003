import type { Schemas } from "../../api/types";
import { pickChangedFields } from "../pickChangedFields";

/** The `values` of a form, and the record that it was opened with. A new record may have none. */
export interface RecordEdit<Values> {
  savedValues?: Values;
  values: Values;
}

/** Returns `values`, with the `latestRecords` value of each field that the user did not change. */
export function mergeEdit<Values extends { id: string }>(
  { savedValues, values }: RecordEdit<Values>,
  latestRecords: NoInfer<Values>[],
): Values {
  const latestValues = latestRecords.find(({ id }) => id === values.id);
  if (!savedValues || !latestValues) return values;

  const changes = pickChangedFields(savedValues, values);
  const mergedValues = { ...values };
  for (const name in values) {
    if (!(name in changes)) mergedValues[name] = latestValues[name];
  }
  return mergedValues;
}

/** `fromDate` is the first day of `slots`, so a change of either keeps the user's value of both. */
export function mergeClassEdit(
  edit: RecordEdit<Schemas["TimetableClass"]>,
  latestClasses: Schemas["TimetableClass"][],
): Schemas["TimetableClass"] {
  const { slots, fromDate } = edit.values;
  const timetableChanges = pickChangedFields(edit.savedValues ?? {}, { slots, fromDate });
  const mergedClass = mergeEdit(edit, latestClasses);
  if (Object.keys(timetableChanges).length === 0) return mergedClass;
  return { ...mergedClass, slots, fromDate };
}
