import sql, { type Sql } from "sql-template-tag";
import type { ImportTransaction } from "../runImport.ts";
import { createAcademyInsert } from "./academyQueries.ts";
import { createCourseInsert } from "./courseQueries.ts";
import { createOrderedId } from "./createOrderedId.ts";
import type { Listing } from "./listing.ts";

function assignIds({ academy, courses }: Listing) {
  const academyId = createOrderedId();
  return {
    academy: { id: academyId, ...academy },
    courses: courses.map((course, sortIndex) => ({
      id: createOrderedId(),
      academyId,
      sortIndex,
      ...course,
    })),
  };
}

/** Returns one statement that inserts new academies with their courses, and records them as added. */
export function createListingInsert(
  { startedAt, report, changedAcademyIds }: ImportTransaction,
  listings: Listing[],
): Sql {
  const newListings = listings.map(assignIds);
  changedAcademyIds.push(...newListings.map(({ academy }) => academy.id));
  report.academies.addedCount += listings.length;

  const academies = newListings.map((listing) => listing.academy);
  const courses = newListings.flatMap((listing) => listing.courses);
  return sql`
    WITH new_academy AS (${createAcademyInsert(academies, startedAt)})
    ${createCourseInsert(courses)}`;
}
