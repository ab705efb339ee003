import sql, { type Sql } from "sql-template-tag";
import { createIndexRows } from "../../features/directory/searchIndex/indexRows.ts";
import {
  createEntryInsert,
  createPriceInsert,
} from "../../features/directory/searchIndex/queries.ts";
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

/**
 * Returns one statement that inserts new academies with their courses and search index rows, and
 * adds them to the transaction's totals and report.
 */
export function createListingInsert(
  { startedAt, report, totalChanges }: ImportTransaction,
  listings: Listing[],
): Sql {
  const newListings = listings.map(assignIds);
  const { prices, entries } = createIndexRows(
    newListings.map(({ academy, courses }) => ({
      courses,
      reviewCount: 0,
      ratingSum: 0,
      ...academy,
    })),
  );
  totalChanges.addEntries(entries);
  report.academies.addedCount += listings.length;

  const academies = newListings.map((listing) => listing.academy);
  const courses = newListings.flatMap((listing) => listing.courses);
  return sql`
    WITH new_academy AS (${createAcademyInsert(academies, startedAt)}),
      new_course AS (${createCourseInsert(courses)}),
      new_price AS (${createPriceInsert(prices)})
    ${createEntryInsert(entries)}`;
}
