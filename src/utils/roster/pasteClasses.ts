import type { Schemas } from "../../api/types";
import { normalizeName } from "../names";

type Classes = Schemas["RosterClass"][];

/** The form in which class names are compared: the suffix "반" is optional. */
export function getClassKey(name: string): string {
  return normalizeName(name).replace(/반$/, "");
}

function findClassId(className: string, classes: Classes): string | undefined {
  return classes.find(({ name }) => getClassKey(name) === getClassKey(className))?.id;
}

/** A separator between weekdays, as in "월/수반", is part of one name. */
function splitClassNames(text: string, classes: Classes): string[] {
  if (findClassId(text, classes) || /(^|\s)[월화수목금토][,/+] ?[화수목금토일]/.test(text))
    return [text];
  return text
    .split(/[,/+]/)
    .map((name) => name.trim())
    .filter((name) => name !== "");
}

/** Reads one class name or a list of them. Returns undefined unless all are in `classes`. */
export function parseClassIds(text: string, classes: Classes): string[] | undefined {
  const ids = splitClassNames(text, classes).map((name) => findClassId(name, classes));
  return ids.length > 0 && ids.every((id) => id !== undefined) ? ids : undefined;
}

export function listMissingClassNames(text: string, classes: Classes): string[] {
  return splitClassNames(text, classes).filter((name) => !findClassId(name, classes));
}
