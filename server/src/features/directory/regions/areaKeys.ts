import sql, { type Sql } from "sql-template-tag";
import { SEJONG } from "../../../domain/geography.ts";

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

/** Sorts after every key that starts with `prefix`. */
function selectKeyLimit(prefix: Sql | string): Sql {
  return sql`${prefix} || U&'\\+10FFFF'`;
}

/** A range, which, unlike LIKE, uses a B-tree index in a prepared statement. */
export function matchKeyPrefix(keyColumn: Sql, prefix: Sql | string): Sql {
  return sql`${keyColumn} >= ${prefix} AND ${keyColumn} < ${selectKeyLimit(prefix)}`;
}

/** `matchKeyPrefix` on dong_key, in the form that search_entries_by_area_and_position indexes. */
export function matchDongKeyRange(prefix: string): Sql {
  return sql`area_key_range(dong_key, dong_key, '[]') && area_key_range(${prefix}, ${selectKeyLimit(prefix)})`;
}

/** The key of the dong of the academies row `academy`. */
export const ACADEMY_DONG_KEY = sql`
  academy.sido || '/' || academy.sigungu || '/' || COALESCE(academy.dong, '') || '/'`;
