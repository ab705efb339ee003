import { z } from "zod";
import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { createTextSchema, idSchema } from "../../../domain/fields.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { createPage, decodeCursor } from "../../../http/pagination.ts";
import { formatSeoulDate, shiftDate } from "../../../time/seoulTime.ts";
import { calculateHourlyRate } from "../searchIndex/representativePrices.ts";
import { extractFloor, extractRoad } from "./address.ts";
import type { Origin } from "./distance.ts";
import { comparePrice } from "./priceComparison.ts";
import { findPublishedAcademy, listCardRows, type PriceRow } from "./queries.ts";
import { areaAverageSchema, type Academy, type AcademyCard } from "./schemas.ts";
import { findMatches } from "./searchQueries.ts";
import type { PriceSelection, SearchQuery, SearchResult } from "./searchSchemas.ts";
import { isSportsSchoolSearch } from "./searchText.ts";

const sortKeySchema = z.tuple([z.int32(), z.number(), createTextSchema(500, 0), idSchema]);

function createPrice(row: PriceRow | null, { grade }: PriceSelection): Academy["price"] {
  if (!row) return null;
  return {
    subject: row.subject,
    gradeBand: grade && row.course.gradeBands.includes(grade) ? grade : null,
    course: row.course,
    average: row.monthlyStatistics && areaAverageSchema.parse(row.monthlyStatistics),
    comparison: comparePrice(row),
  };
}

/** Returns the cards of the published academies among `academyIds`, in that order. */
export async function listAcademyCards(
  db: Database,
  academyIds: string[],
  options: PriceSelection & Origin = {},
): Promise<AcademyCard[]> {
  if (academyIds.length === 0) return [];
  const rows = await listCardRows(db, academyIds, options);
  return rows.map(({ address, ...row }) => ({
    ...row,
    road: extractRoad(address),
    price: createPrice(row.price, options),
  }));
}

export async function searchAcademies(db: Database, query: SearchQuery): Promise<SearchResult> {
  const cursor = decodeCursor(query.cursor, sortKeySchema);
  const { sortKeys, ...counts } = await findMatches(db, query, cursor);
  const page = createPage(sortKeys, query.limit, (sortKey) => sortKey);
  const academyIds = page.items.map(([, , , academyId]) => academyId);
  return {
    items: await listAcademyCards(db, academyIds, query),
    nextCursor: page.nextCursor,
    ...counts,
    isSportsSchoolSearch: isSportsSchoolSearch(query.searchText),
  };
}

export async function getAcademy(
  { db, clock }: DatabaseContext,
  academyId: string,
  selection: PriceSelection,
): Promise<Academy> {
  // An edit made after a class has started applies from tomorrow, and is published at once.
  const timetableDate = shiftDate(formatSeoulDate(clock.now()), 1);
  const academy = await findPublishedAcademy(db, academyId, selection, timetableDate);
  if (!academy) throw new ApiError("notFound", `no published academy has academyId ${academyId}`);

  const course = academy.price?.course;
  return {
    ...academy,
    road: extractRoad(academy.address),
    floor: extractFloor(academy.address),
    price: createPrice(academy.price, selection),
    hourlyRateKRW: course ? calculateHourlyRate(course) : null,
    monthlyHours: course?.monthlyMinutes ? course.monthlyMinutes / 60 : null,
    extras: course?.extras ?? [],
  };
}
