import type { Schemas } from "../../api/types";
import { isUnchecked } from "./rollCall";

type BookEntry = Schemas["AttendanceBookEntry"];

export const BOOK_FILTERS = ["all", "missing", "in", "out"] as const;
export type BookFilter = (typeof BOOK_FILTERS)[number];

/** A student has one row for each of their sessions, or one without a status. */
interface BookRow {
  id: string;
  entry: BookEntry;
  status?: Schemas["AttendanceStatus"];
}

interface BookSection {
  /** Undefined for the students who are in none of the book's sessions. */
  classSession?: Schemas["ClassSession"];
  rows: BookRow[];
}

export function isMissing(status: Schemas["AttendanceStatus"]): boolean {
  return status === "absent" || isUnchecked(status);
}

/** An instructor's `bookSessions` omit the other classes of their students. */
export function filterBookEntries(
  bookSessions: Schemas["ClassSession"][],
  entries: BookEntry[],
  filter: BookFilter,
): BookEntry[] {
  if (filter === "all") return entries;
  const sessionIds = new Set(bookSessions.map(({ id }) => id));
  return entries.filter(({ classSessions, events }) =>
    filter === "missing"
      ? classSessions.some(({ id, status }) => sessionIds.has(id) && isMissing(status))
      : events.at(-1)?.kind === filter,
  );
}

export function groupEntriesBySession(
  classSessions: Schemas["ClassSession"][],
  entries: BookEntry[],
): BookSection[] {
  const sectionsById = new Map<string, BookSection>(
    classSessions.map((classSession) => [classSession.id, { classSession, rows: [] }]),
  );
  const otherRows: BookRow[] = [];
  for (const entry of entries) {
    const listedSessions = entry.classSessions.filter(({ id }) => sectionsById.has(id));
    for (const { id, status } of listedSessions) {
      sectionsById.get(id)?.rows.push({ id: `${id} ${entry.id}`, entry, status });
    }
    if (listedSessions.length === 0) otherRows.push({ id: entry.id, entry });
  }
  return [...sectionsById.values(), { rows: otherRows }];
}
