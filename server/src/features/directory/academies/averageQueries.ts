import sql, { type Sql } from "sql-template-tag";
import { matchKeyPrefix } from "../regions/areaKeys.ts";

const MIN_AVERAGE_SAMPLE_SIZE = 3;
/** Rounds to 1,000 won. More digits would suggest a precision that a small sample lacks. */
const AVERAGE_SCALE = sql`-3`;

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

/** The 시 or 군 inside a province, or '' in a metropolitan city. 전남광주통합특별시 has both kinds. */
function selectCityWithinSido({ sido, sigungu }: Pick<PriceGroup, "sido" | "sigungu">): Sql {
  return sql`CASE WHEN ${sido}::text ~ '(도|통합특별시)$'
    THEN COALESCE(substring(${sigungu}::text FROM '^[^ ]+[시군](?= |$)'), '') ELSE '' END`;
}

function createKeyPrefixes({ sido, sigungu, dong }: PriceGroup) {
  const sigunguKey = sql`${sido}::text || '/' || ${sigungu}::text || '/'`;
  return {
    dong: sql`(${sigunguKey} || NULLIF(${dong}::text, '') || '/')`,
    sigungu: sql`(${sigunguKey})`,
    city: sql`(${sido}::text || '/' || ${selectCityWithinSido({ sido, sigungu })})`,
  };
}

/**
 * Selects one AreaAverage row, for a LATERAL join: the dong's, else the district's. Selects no row
 * when both have too few priced academies.
 */
export function selectAreaAverage(group: PriceGroup): Sql {
  const keys = createKeyPrefixes(group);
  const selectTotal = (areaKey: Sql) => sql`
    SELECT * FROM area_averages AS area_total
    WHERE area_total.subject = COALESCE(${group.subject}::text, 'any')
      AND area_total.grade_band = COALESCE(${group.gradeBand}::text, 'any')
      AND area_total.area_key = ${areaKey} AND area_total.academy_count >= ${MIN_AVERAGE_SAMPLE_SIZE}`;
  // UNION ALL runs these two key lookups in order, so LIMIT skips the district's when it can.
  return sql`
    SELECT area_total.level, area_total.area_name AS "areaName",
      round(area_total.monthly_total_sum_krw::numeric / area_total.academy_count, ${AVERAGE_SCALE})
        AS "averageKRW",
      area_total.academy_count AS "sampleSize"
    FROM (${selectTotal(keys.dong)} UNION ALL ${selectTotal(keys.sigungu)}) AS area_total
    LIMIT 1`;
}

/**
 * Selects the city's areaName, averageKRW and sampleSize, or no row when it has too few priced
 * academies. It reads one row for each district, however many academies the city has.
 */
export function selectCityAverage(group: PriceGroup): Sql {
  return sql`
    SELECT COALESCE(NULLIF(${selectCityWithinSido(group)}, ''), ${group.sido}::text) AS "areaName",
      round(sum(area_total.monthly_total_sum_krw) / sum(area_total.academy_count), ${AVERAGE_SCALE})
        AS "averageKRW",
      sum(area_total.academy_count) AS "sampleSize"
    FROM area_averages AS area_total
    WHERE area_total.subject = COALESCE(${group.subject}::text, 'any')
      AND area_total.grade_band = COALESCE(${group.gradeBand}::text, 'any')
      AND area_total.level = 'sigungu'
      AND ${matchKeyPrefix(sql`area_total.area_key`, createKeyPrefixes(group).city)}
    HAVING sum(area_total.academy_count) >= ${MIN_AVERAGE_SAMPLE_SIZE}`;
}

/** Selects `academy_id` and `monthly_total_krw` of each open, priced academy in the area. */
export function selectAreaPrices(group: PriceGroup, level: "dong" | "sigungu"): Sql {
  return sql`
    SELECT area_price.academy_id, area_price.monthly_total_krw
    FROM academy_prices AS area_price
    WHERE area_price.subject = COALESCE(${group.subject}::text, 'any')
      AND area_price.grade_band = COALESCE(${group.gradeBand}::text, 'any')
      AND ${matchKeyPrefix(sql`area_price.dong_key`, createKeyPrefixes(group)[level])}`;
}
