import type { RosterEntry } from "../roster/schemas.ts";
import { MAX_NAME_LENGTH } from "../rosterEntries/limits.ts";
import { compactText } from "./cellParsers.ts";
import { findHeadingField } from "./headings.ts";
import type { ImportedStudent, ImportPreview } from "./schemas.ts";

const TITLE_PATTERN =
  /명단|명부|목록|현황|[합소총] ?계|^계$|학원$|^총( |\d|원?$)|\b(roster|list|total)\b/i;

type Identity = Pick<RosterEntry, "name" | "school" | "grade" | "contacts">;
type SkipReason = ImportPreview["skippedRows"][number]["reason"];

function getIdentityKey({ name, school, grade, contacts }: Identity): string {
  const phones = contacts.map(({ phone }) => phone).sort();
  return JSON.stringify([compactText(name), compactText(school ?? ""), grade, phones]);
}

/** The form in which class names are compared: the suffix "반" is optional. */
function getClassKey(name: string): string {
  return compactText(name).replace(/반$/, "");
}

/** The returned function uses each of `entries` to skip at most one student. */
export function createSkipCheck(entries: Identity[]) {
  const entryCounts = new Map<string, number>();
  for (const key of entries.map(getIdentityKey))
    entryCounts.set(key, (entryCounts.get(key) ?? 0) + 1);

  return function findSkipReason(student: ImportedStudent): SkipReason | null {
    const { name } = student;
    if (!/\p{L}/u.test(name)) return "missingName";
    if (name.length > MAX_NAME_LENGTH) return "nameTooLong";
    if (TITLE_PATTERN.test(name) || findHeadingField(name) === "name") return "titleRow";

    const key = getIdentityKey(student);
    const entryCount = entryCounts.get(key) ?? 0;
    if (entryCount === 0) return null;
    entryCounts.set(key, entryCount - 1);
    return "alreadyOnRoster";
  };
}

/** The returned function spells each class as the academy does, or else as its first row does. */
export function createClassNameResolver(existingNames: string[]) {
  const namesByKey = new Map(existingNames.map((name) => [getClassKey(name), name]));

  return function resolveClassNames(names: string[]): string[] {
    const resolvedNames = names.map((name) => {
      const resolvedName = namesByKey.get(getClassKey(name)) ?? name;
      namesByKey.set(getClassKey(name), resolvedName);
      return resolvedName;
    });
    return [...new Set(resolvedNames)];
  };
}
