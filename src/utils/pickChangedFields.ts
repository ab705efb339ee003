import { shallow } from "zustand/shallow";

/** Lists of a form, such as subjects or classes, have no order. */
function isSameValue(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return first === second;
  return (
    first.length === second.length &&
    first.every((item) => second.some((other) => shallow(item, other)))
  );
}

/**
 * Returns the fields of `values` that differ from `savedValues`, the record that the form showed.
 * An edit sends only these, so it cannot undo another person's change to another field.
 */
export function pickChangedFields<Values extends object>(
  savedValues: Partial<NoInfer<Values>>,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (!isSameValue(savedValues[name], values[name])) changes[name] = values[name];
  }
  return changes;
}
