import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray, selectJsonRow } from "../../../db/jsonArray.ts";
import { queryRow, type Database } from "../../../db/query.ts";
import {
  selectAreaAverage,
  selectAreaPrices,
  type PriceGroup,
} from "../../directory/academies/averageQueries.ts";
import type { AreaAverage } from "../../directory/academies/schemas.ts";
import { selectCityAverage } from "./cityAverageQueries.ts";
import type { PricePosition, PricePositionQuery, PricePositionReport } from "./schemas.ts";

export interface PriceSample extends AreaAverage {
  sortedPrices: number[];
}

interface PricePositionRow extends Omit<PricePositionReport, "position"> {
  position: (Omit<PricePosition, "neighborhood"> & { neighborhood: PriceSample | null }) | null;
}

const OWN_PRICE_GROUP: PriceGroup = {
  sido: sql`academy.sido`,
  sigungu: sql`academy.sigungu`,
  dong: sql`academy.dong`,
  subject: sql`own_price.subject`,
  gradeBand: sql`own_price.grade_band`,
};

const GROUP_COLUMNS = sql`
  NULLIF(subject, 'any') AS subject, NULLIF(grade_band, 'any') AS "gradeBand"`;

/** A course with no band prices every band, but a director sees only those that the listing names. */
const OWN_PRICES = sql`
  SELECT subject, grade_band, course_id, monthly_total_krw
  FROM academy_prices
  WHERE academy_id = academy.id AND (grade_band = 'any'
    OR grade_band = ANY(academy.grades || (SELECT grade_bands FROM courses WHERE id = course_id)))`;

function selectSortedPrices(level: AreaAverage["level"]): Sql {
  return sql`
    SELECT json_agg(monthly_total_krw ORDER BY monthly_total_krw)
    FROM (${selectAreaPrices(OWN_PRICE_GROUP, level)}) AS price`;
}

const NEIGHBORHOOD_SAMPLE = sql`
  SELECT average.*,
    CASE average.level
      WHEN 'dong' THEN (${selectSortedPrices("dong")})
      ELSE (${selectSortedPrices("sigungu")})
    END AS "sortedPrices"
  FROM (${selectAreaAverage(OWN_PRICE_GROUP)}) AS average`;

/** A course edit can remove the requested group, so this orders by the request and does not filter. */
function selectClosestPrice({ subject, grade }: PricePositionQuery): Sql {
  return sql`
    ${OWN_PRICES}
    ORDER BY subject = ${subject ?? ""} DESC, subject = 'any',
      array_position(academy.subjects, subject), subject,
      grade_band = ${grade ?? ""} DESC, grade_band = 'any' DESC
    LIMIT 1`;
}

function selectPosition(query: PricePositionQuery): Sql {
  return sql`
    SELECT ${GROUP_COLUMNS}, monthly_total_krw AS "monthlyTotalKRW",
      (SELECT name FROM courses WHERE id = own_price.course_id) AS "courseName",
      ${selectJsonRow(NEIGHBORHOOD_SAMPLE)} AS neighborhood,
      ${selectJsonRow(selectCityAverage(OWN_PRICE_GROUP))} AS city
    FROM (${selectClosestPrice(query)}) AS own_price`;
}

export function getPricePositionRow(db: Database, academyId: string, query: PricePositionQuery) {
  const groups = sql`SELECT ${GROUP_COLUMNS} FROM (${OWN_PRICES}) AS own_price`;
  return queryRow<PricePositionRow>(
    db,
    sql`
      SELECT (SELECT count(*) FROM favorites WHERE academy_id = academy.id) AS "favoriteCount",
        ${selectJsonArray(groups)} AS groups,
        ${selectJsonRow(selectPosition(query))} AS position
      FROM academies AS academy WHERE id = ${academyId}`,
  );
}
