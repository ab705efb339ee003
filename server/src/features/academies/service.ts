import { z } from "zod";
import type { Database } from "../../db/query.ts";
import { createTextSchema, idSchema } from "../../domain/fields.ts";
import { ApiError } from "../../errors/ApiError.ts";
import { JsonText } from "../../http/JsonText.ts";
import { decodeCursor, encodeCursor } from "../../http/pagination.ts";
import { hasIndexedCounts } from "./countQueries.ts";
import { parseNameQuery } from "./nameSearch.ts";
import { findPublishedAcademy } from "./queries.ts";
import type { Academy, AcademyCard } from "./schemas.ts";
import { hasStoredCounts } from "./searchFilters.ts";
import {
  countNameToken,
  searchWithIndexedCounts,
  searchWithKnownCount,
  searchWithScan,
  type SearchRow,
} from "./searchQueries.ts";
import type { PriceSelection, SearchQuery } from "./searchSchemas.ts";
import { FIRST_SORT_KEY, UNKNOWN_SORT_VALUE, type SortKey } from "./sortQueries.ts";

/** From this many matches, finding a page in the name index costs less than sorting them all. */
export const FREQUENT_TOKEN_COUNT = 1500;

const sortKeySchema = z.tuple([
  z.number().min(-UNKNOWN_SORT_VALUE).max(UNKNOWN_SORT_VALUE),
  createTextSchema(500, 0),
  idSchema,
]);

function hasOnlyNameFilter({ nameQuery, ...filters }: SearchQuery): boolean {
  return !filters.sido && !filters.subject && !filters.grade && hasStoredCounts(filters);
}

/** Uses a stored count where one exists, because counting the matches costs more than the page. */
async function runSearch(db: Database, query: SearchQuery, cursor: SortKey): Promise<SearchRow> {
  const isMarkerList = query.buildingLat !== undefined || query.precision !== undefined;
  if (isMarkerList) return searchWithScan(db, query, cursor);
  if (hasIndexedCounts(query)) return searchWithIndexedCounts(db, query, cursor);

  const token = parseNameQuery(query.nameQuery)?.exactToken;
  if (token && hasOnlyNameFilter(query)) {
    const matchCount = await countNameToken(db, token);
    if (matchCount >= FREQUENT_TOKEN_COUNT)
      return searchWithKnownCount(db, query, cursor, matchCount);
  }
  return searchWithScan(db, query, cursor);
}

export async function searchAcademies(db: Database, query: SearchQuery) {
  const cursor = decodeCursor(query.cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const row = await runSearch(db, query, cursor);
  return {
    items: new JsonText<AcademyCard[]>(row.cardsJson),
    nextCursor: row.nextSortKey && encodeCursor(row.nextSortKey),
    totalCount: row.knownCount + (query.includeUnknown ? row.unknownCount : 0),
    unknownCounts: {
      total: row.unknownCount,
      grade: row.unknownGradeCount,
      tuition: row.unknownTuitionCount,
      capacity: row.unknownCapacityCount,
    },
  };
}

export async function getAcademy(
  db: Database,
  academyId: string,
  selection: PriceSelection,
): Promise<Academy> {
  const academy = await findPublishedAcademy(db, academyId, selection);
  if (!academy) throw new ApiError("notFound", `no published academy has academyId ${academyId}`);

  const course = academy.price?.course;
  return {
    ...academy,
    hourlyRateKRW: course?.monthlyMinutes
      ? Math.round((course.monthlyFeeKRW * 60) / course.monthlyMinutes)
      : null,
    monthlyHours: course?.monthlyMinutes ? course.monthlyMinutes / 60 : null,
    extras: course?.extras ?? [],
  };
}
