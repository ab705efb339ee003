import sql, { type Sql } from "sql-template-tag";
import { selectOpaqueValue } from "../../db/opaqueValue.ts";
import { SEJONG } from "../../domain/geography.ts";

export type AreaLevel = "sido" | "sigungu" | "dong";

export interface Area {
  level: AreaLevel | "country";
  /** The path of names that migrations/0003_search_index.sql describes. */
  key: string;
}

export function getArea(region: { sido?: string; sigungu?: string; dong?: string }): Area {
  const { sido, sigungu = "", dong } = region;
  if (!sido) return { level: "country", key: "" };
  if (dong) return { level: "dong", key: `${sido}/${sigungu}/${dong}/` };
  if (sigungu || sido === SEJONG) {
    return { level: "sigungu", key: `${sido}/${sigungu}/` };
  }
  return { level: "sido", key: `${sido}/` };
}

/** A range up to the last code point, which, unlike LIKE, uses an index in a prepared statement. */
export function matchKeyPrefix(keyColumn: Sql, prefix: Sql | string): Sql {
  const firstKey = selectOpaqueValue(sql`${prefix}::text`);
  return sql`${keyColumn} >= ${firstKey} AND ${keyColumn} < ${firstKey} || U&'\\+10FFFF'`;
}

/** Matches the rows whose `dong_key` is inside `area`. */
export function matchDongKey(area: Area): Sql {
  return area.level === "country"
    ? sql`dong_key IS NOT NULL`
    : matchKeyPrefix(sql`dong_key`, area.key);
}

/** The key of the dong of the academies row `academy`. */
export const ACADEMY_DONG_KEY = sql`
  academy.sido || '/' || academy.sigungu || '/' || COALESCE(academy.dong, '') || '/'`;
