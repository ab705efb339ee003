import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { formatTimeOfDay, getSeoulDate, getSeoulTime } from "../dates";
import { getPresence, type Presence } from "./presence";

type Book = Schemas["AttendanceBook"];
type BookEntry = Schemas["AttendanceBookEntry"];

export type BookRow = BookEntry & { presence: Presence };

const MISSING_PRESENCES: Presence[] = ["upcoming", "late", "absent", "untracked"];

export const BOOK_FILTERS = ["all", "missing", "in", "out"] as const;
export type BookFilter = (typeof BOOK_FILTERS)[number];

interface BookSection {
  key: string;
  /** The students' first class of the day. A past day may have none in the current timetable. */
  scheduledClass?: Schemas["ScheduledClass"];
  isScheduled: boolean;
  rows: BookRow[];
}

function getEntryPresence({ date, isClosed }: Book, entry: BookEntry, now: Date): Presence {
  const today = getSeoulDate(now);
  if (date === today || entry.events.length > 0) {
    return getPresence({ ...entry, isClosed }, getSeoulTime(now));
  }
  if (!entry.isScheduled) return "noClass";
  if (isClosed) return "closed";
  if (entry.isExcused) return "excused";
  if (date > today) return "upcoming";
  return entry.isTracked ? "absent" : "untracked";
}

export function listBookRows(book: Book, now: Date): BookRow[] {
  return book.entries.map((entry) => ({ ...entry, presence: getEntryPresence(book, entry, now) }));
}

export function isMissing(presence: Presence): boolean {
  return MISSING_PRESENCES.includes(presence);
}

export function filterBookRows(rows: BookRow[], filter: BookFilter): BookRow[] {
  if (filter === "all") return rows;
  return rows.filter(({ presence }) =>
    filter === "missing" ? isMissing(presence) : presence === filter,
  );
}

/** The keys sort by start time, and then "scheduled" before "unscheduled". */
function getSectionKey({ classes: [firstClass], isScheduled }: BookRow): string {
  if (firstClass) return `${firstClass.start} ${firstClass.name}`;
  return isScheduled ? "scheduled" : "unscheduled";
}

export function groupRowsByClass(rows: BookRow[]): BookSection[] {
  const sectionsByKey = new Map<string, BookSection>();
  for (const row of rows) {
    const key = getSectionKey(row);
    const section = sectionsByKey.get(key) ?? {
      key,
      scheduledClass: row.classes[0],
      isScheduled: row.isScheduled,
      rows: [],
    };
    section.rows.push(row);
    sectionsByKey.set(key, section);
  }
  return [...sectionsByKey.values()].sort((a, b) => a.key.localeCompare(b.key));
}

export function formatSectionTitle({ scheduledClass, isScheduled }: BookSection): string {
  if (scheduledClass) return `${scheduledClass.name} · ${formatTimeOfDay(scheduledClass.start)}`;
  return t(isScheduled ? "attendance.book.scheduledSection" : "attendance.book.unscheduledSection");
}
