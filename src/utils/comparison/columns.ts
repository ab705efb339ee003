import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { ComparisonEntry } from "../../state/comparison";
import type { ComparisonSnapshot } from "../../state/comparisonSnapshots";
import { calculateMonthlyCost, type MonthlyCost } from "./monthlyCost";

type Course = Schemas["Course"];

export interface ComparisonColumn {
  entry: ComparisonEntry;
  academyName: string;
  course: Course | null;
  /** Empty until the listing has loaded. */
  courses: Course[];
  cost: MonthlyCost;
  updatedAtMs: number;
  isClosed: boolean;
  /** Set when the course is no longer what the user chose. */
  change: { previousCourse: Course | null } | null;
}

interface ColumnSources {
  entry: ComparisonEntry;
  snapshot?: ComparisonSnapshot;
  listing?: { academy: Schemas["Academy"]; fetchedAtMs: number };
  /** The server no longer has the listing. */
  isDeleted?: boolean;
}

/** A refresh or an owner's edit can give a course a new id, so its name also identifies it. */
function findCurrentCourse(
  academy: Schemas["Academy"],
  courseId: string | null,
  courseName?: string,
): Course | null {
  return (
    academy.courses.find(({ id }) => id === courseId) ??
    academy.courses.find(({ name }) => name === courseName) ??
    academy.price?.course ??
    null
  );
}

function hasSameTerms(first: Course | null, second: Course | null): boolean {
  const terms = ["name", "monthlyFeeKRW", "monthlyMinutes", "monthlyTotalKRW"] as const;
  return terms.every((term) => first?.[term] === second?.[term]);
}

/** Takes the course from the newer of `snapshot` and `listing`. */
function selectCourse({ entry, snapshot, listing }: ColumnSources): Course | null {
  const isListingNewer = listing && listing.fetchedAtMs >= (snapshot?.savedAtMs ?? 0);
  if (!isListingNewer) return snapshot?.course ?? null;
  return findCurrentCourse(listing.academy, entry.courseId, snapshot?.course?.name);
}

function findChange({ entry, snapshot }: ColumnSources, course: Course | null) {
  if (snapshot)
    return hasSameTerms(snapshot.course, course) ? null : { previousCourse: snapshot.course };
  const isReplaced = entry.courseId !== null && entry.courseId !== course?.id;
  return isReplaced ? { previousCourse: null } : null;
}

/** Combines an entry with the newer of its snapshot and its listing. Null while it has neither. */
export function resolveColumn(sources: ColumnSources): ComparisonColumn | null {
  const { entry, listing, isDeleted = false } = sources;
  // The user may have chosen another course on another phone.
  const isSnapshotOfCourse = (sources.snapshot?.course?.id ?? null) === entry.courseId;
  const snapshot = isSnapshotOfCourse ? sources.snapshot : undefined;
  if (!snapshot && !listing && !isDeleted) return null;

  const course = selectCourse({ entry, snapshot, listing });
  return {
    entry,
    academyName:
      listing?.academy.name ?? snapshot?.academyName ?? t("compare.notices.deletedAcademy"),
    course,
    courses: listing?.academy.courses ?? [],
    cost: calculateMonthlyCost(course, entry),
    updatedAtMs: Math.max(listing?.fetchedAtMs ?? 0, snapshot?.savedAtMs ?? 0),
    isClosed: isDeleted || listing?.academy.status === "closed",
    change: findChange({ entry, snapshot }, course),
  };
}
