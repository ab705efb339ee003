import { z } from "zod";
import type { Database } from "../../../db/query.ts";
import { createTextSchema, idSchema } from "../../../domain/fields.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { decodeCursor, encodeCursor } from "../../../http/pagination.ts";
import { parseNameQuery } from "./nameSearch.ts";
import { findPublishedAcademy } from "./queries.ts";
import type { Academy } from "./schemas.ts";
import { areNameTokensFrequent, searchWithIndexes, searchWithScan } from "./searchQueries.ts";
import type { PriceSelection, SearchQuery } from "./searchSchemas.ts";
import { FIRST_SORT_KEY, UNKNOWN_SORT_VALUE } from "./sortQueries.ts";

const sortKeySchema = z.tuple([
  z.number().min(-UNKNOWN_SORT_VALUE).max(UNKNOWN_SORT_VALUE),
  createTextSchema(500, 0),
  idSchema,
]);

/** Whether a marker, a rare name or a name in one district leaves few entries to count and sort. */
async function hasFewCandidates(db: Database, query: SearchQuery): Promise<boolean> {
  const isMarkerList =
    query.buildingLat !== undefined ||
    query.clusterSouth !== undefined ||
    query.precision !== undefined;
  if (isMarkerList) return true;

  const nameSearch = parseNameQuery(query.nameQuery);
  if (!nameSearch) return false;
  return Boolean(query.sigungu) || !(await areNameTokensFrequent(db, nameSearch.tokens));
}

export async function searchAcademies(db: Database, query: SearchQuery) {
  const cursor = decodeCursor(query.cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const runSearch = (await hasFewCandidates(db, query)) ? searchWithScan : searchWithIndexes;
  const row = await runSearch(db, query, cursor);
  return {
    items: row.cards,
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
