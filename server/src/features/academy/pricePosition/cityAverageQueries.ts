import sql, { type Sql } from "sql-template-tag";
import {
  AVERAGE_SCALES,
  matchSubjectAndGradeBand,
  MIN_AVERAGE_SAMPLE_SIZE,
  type PriceGroup,
} from "../../directory/academies/averageQueries.ts";
import { matchKeyPrefix } from "../../directory/regions/areaKeys.ts";

/** The 시 or 군 inside a province, or '' in a metropolitan city. 전남광주통합특별시 has both kinds. */
function selectCityWithinSido({ sido, sigungu }: Pick<PriceGroup, "sido" | "sigungu">): Sql {
  return sql`CASE WHEN ${sido}::text ~ '(도|통합특별시)$'
    THEN COALESCE(substring(${sigungu}::text FROM '^[^ ]+[시군](?= |$)'), '') ELSE '' END`;
}

/** Selects the city's areaName, averageKRW and sampleSize, or no row for too few priced academies. */
export function selectCityAverage(group: PriceGroup): Sql {
  const cityKeyPrefix = sql`(${group.sido}::text || '/' || ${selectCityWithinSido(group)})`;
  return sql`
    SELECT COALESCE(NULLIF(${selectCityWithinSido(group)}, ''), ${group.sido}::text) AS "areaName",
      round(sum(area.average_krw * area.academy_count) / sum(area.academy_count), ${AVERAGE_SCALES.monthly})
        AS "averageKRW",
      sum(area.academy_count) AS "sampleSize"
    FROM area_averages AS area
    WHERE ${matchSubjectAndGradeBand(group)} AND area.basis = 'monthly' AND area.level = 'sigungu'
      AND ${matchKeyPrefix(sql`area.area_key`, cityKeyPrefix)}
    HAVING sum(area.academy_count) >= ${MIN_AVERAGE_SAMPLE_SIZE}`;
}
