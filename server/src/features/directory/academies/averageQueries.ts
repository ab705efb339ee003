import sql, { type Sql } from "sql-template-tag";
import type { PriceComparison } from "./schemas.ts";

export const MIN_AVERAGE_SAMPLE_SIZE = 3;

/** Rounds to 1,000 and to 100 won. More digits would suggest a precision that a small sample lacks. */
export const AVERAGE_SCALES = { monthly: sql`-3`, hourly: sql`-2` };

/** A bound value, or an expression such as a column of the enclosing query. */
type TextOperand = Sql | string | null;

/** A NULL subject or gradeBand means that none is selected. */
export interface PriceGroup {
  sido: TextOperand;
  sigungu: TextOperand;
  dong: TextOperand;
  subject: TextOperand;
  gradeBand: TextOperand;
}

function selectAreaKeys({ sido, sigungu, dong }: PriceGroup) {
  const sigunguKey = sql`${sido}::text || '/' || ${sigungu}::text || '/'`;
  return { sigungu: sigunguKey, dong: sql`${sigunguKey} || NULLIF(${dong}::text, '') || '/'` };
}

export function matchSubjectAndGradeBand({ subject, gradeBand }: PriceGroup): Sql {
  return sql`area.subject = COALESCE(${subject}::text, 'any')
    AND area.grade_band = COALESCE(${gradeBand}::text, 'any')`;
}

/** Matches the rows of the group's dong and district that have enough priced academies. */
function matchNeighborhood(group: PriceGroup): Sql {
  const { dong, sigungu } = selectAreaKeys(group);
  return sql`area.area_key = ANY(ARRAY[${dong}, ${sigungu}]) AND ${matchSubjectAndGradeBand(group)}
    AND area.academy_count >= ${MIN_AVERAGE_SAMPLE_SIZE}`;
}

/** Selects one AreaStatistics row: the dong's, else the district's, else none. */
export function selectAreaStatistics(group: PriceGroup, basis: PriceComparison["basis"]): Sql {
  return sql`
    SELECT area.level, area.area_name AS "areaName", area.academy_count AS "sampleSize",
      round(area.average_krw, ${AVERAGE_SCALES[basis]}) AS "averageKRW",
      area.percentiles_krw[1] AS "lowKRW", area.percentiles_krw[2] AS "usualLowKRW",
      area.percentiles_krw[3] AS "usualHighKRW", area.percentiles_krw[4] AS "highKRW"
    FROM area_averages AS area
    WHERE ${matchNeighborhood(group)} AND area.basis = ${basis}
    ORDER BY area.level = 'dong' DESC LIMIT 1`;
}

/** Selects one AreaAverage row of monthly totals: the dong's, else the district's, else none. */
export function selectAreaAverage(group: PriceGroup): Sql {
  return sql`
    SELECT level, "areaName", "averageKRW", "sampleSize"
    FROM (${selectAreaStatistics(group, "monthly")}) AS area_statistics`;
}

/** Selects one UsualRange row, or none. It prefers academies of `academyType`, then the dong. */
export function selectUsualRange(group: PriceGroup, academyType: Sql): Sql {
  return sql`
    SELECT area.level, area.area_name AS "areaName", area.academy_count AS "sampleSize",
      NULLIF(area.subject, 'any') AS subject, area.academy_type AS "academyType",
      area.low_krw AS "usualLowKRW", area.high_krw AS "usualHighKRW"
    FROM area_price_ranges AS area
    WHERE ${matchNeighborhood(group)}
    ORDER BY area.academy_type = ${academyType} DESC, area.level = 'dong' DESC, area.academy_count DESC
    LIMIT 1`;
}

/** Selects `academy_id` and `monthly_total_krw` of each open, priced academy in the area. */
export function selectAreaPrices(group: PriceGroup, level: "dong" | "sigungu"): Sql {
  const { dong, sigungu } = selectAreaKeys(group);
  return sql`
    SELECT area.academy_id, area.monthly_total_krw FROM academy_prices AS area
    WHERE ${matchSubjectAndGradeBand(group)} AND area.sigungu_key = ${sigungu}
      AND ${level === "dong" ? sql`area.dong_key = ${dong}` : sql`TRUE`}`;
}
