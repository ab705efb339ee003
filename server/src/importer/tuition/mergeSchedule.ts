import type { OfficeCourse, TuitionSchedule } from "./tuitionRow.ts";

/** Returns null unless `stored` has courses from an export part next to that of `incoming`. */
function joinParts(stored: TuitionSchedule, incoming: TuitionSchedule): OfficeCourse[] | null {
  const incomingPart = incoming.courses[0]?.part;
  if (!incomingPart) return null;

  const { firstSerialNumber, lastSerialNumber, sourceDate } = incomingPart;
  const before = stored.courses.filter(
    ({ part }) => part?.lastSerialNumber === firstSerialNumber - 1,
  );
  const after = stored.courses.filter(
    ({ part }) => part?.firstSerialNumber === lastSerialNumber + 1,
  );
  if (before.length + after.length === 0) return null;

  const newerCourses = stored.courses.filter(
    ({ part }) => part?.firstSerialNumber === firstSerialNumber && part.sourceDate > sourceDate,
  );
  return [...before, ...(newerCourses.length > 0 ? newerCourses : incoming.courses), ...after];
}

/** The newer schedule replaces the other, and `incoming` wins a tie. */
export function mergeSchedule(
  stored: TuitionSchedule | undefined,
  incoming: TuitionSchedule,
): TuitionSchedule {
  if (!stored) return incoming;
  const [older, newer] =
    stored.sourceDate > incoming.sourceDate ? [incoming, stored] : [stored, incoming];
  return {
    ...newer,
    courses: joinParts(stored, incoming) ?? newer.courses,
    instructorCount: newer.instructorCount ?? older.instructorCount,
  };
}
