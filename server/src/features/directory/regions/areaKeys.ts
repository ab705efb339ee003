import sql, { type Sql } from "sql-template-tag";
import { SEJONG } from "../../../domain/geography.ts";

export type AreaLevel = "sido" | "sigungu" | "dong";

export interface Area {
  level: AreaLevel | "country";
  /** The path of names that migrations/0123_plain_search_index.sql describes. */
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

/** The province, district and dong of `dongKey`. */
export function listEnclosingAreas(dongKey: string): Area[] {
  const [sido, sigungu] = dongKey.split("/");
  return [
    { level: "sido", key: `${sido}/` },
    { level: "sigungu", key: `${sido}/${sigungu}/` },
    { level: "dong", key: dongKey },
  ];
}

/** A range, which, unlike LIKE, uses a B-tree index when `prefix` is a column or a parameter. */
export function matchKeyPrefix(keyColumn: Sql, prefix: Sql | string): Sql {
  return sql`${keyColumn} >= ${prefix} AND ${keyColumn} < ${prefix} || U&'\\+10FFFF'`;
}

/** The key of the dong of the academies row `academy`. */
export const ACADEMY_DONG_KEY = sql`
  academy.sido || '/' || academy.sigungu || '/' || COALESCE(academy.dong, '') || '/'`;
