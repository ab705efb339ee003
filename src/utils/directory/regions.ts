import { t } from "i18next";
import type { Schemas } from "../../api/types";

const SIDO_WITHOUT_DISTRICTS = "세종특별자치시";

/** Official Korean names. A missing level means the whole of the level above it. */
export interface Region {
  sido?: string;
  sigungu?: string;
  dong?: string;
}

export type NullableRegion = { [Level in keyof Region]?: string | null };

/** Returns "서울" or "Seoul" for "서울특별시", and `sido` itself when it has no short name. */
export function formatSido(sido: string): string {
  const shortNames: Partial<Record<string, string>> = t("regions.sido", { returnObjects: true });
  return shortNames[sido] ?? sido;
}

/** Returns "서울 강남구 대치동", or "전국" for a region with no level. */
export function formatRegion({ sido, sigungu, dong }: NullableRegion): string {
  if (!sido) return t("regions.nationwide");
  return [formatSido(sido), sigungu, dong].filter(Boolean).join(" ");
}

/** The name of the narrowest level, such as "대치동". */
export function formatRegionName({ sido, sigungu, dong }: Region): string {
  return [dong, sigungu].find(Boolean) ?? formatRegion({ sido });
}

export function getChildLevel({ sido, sigungu }: Region): keyof Region {
  if (!sido) return "sido";
  return sigungu || sido === SIDO_WITHOUT_DISTRICTS ? "dong" : "sigungu";
}

/** The region whose list of children includes `region`. */
export function getParentRegion({ sido, sigungu, dong }: Region): Region {
  if (dong && sigungu) return { sido, sigungu };
  return dong || sigungu ? { sido } : {};
}

/** Whether `region` is `area` or lies inside it. */
export function containsRegion(area: NullableRegion, region: NullableRegion): boolean {
  return (["sido", "sigungu", "dong"] as const).every(
    (level) => !area[level] || area[level] === region[level],
  );
}

/** The narrowest of `area` and its ancestors that contains `region`. */
export function findCommonRegion(area: Region, region: NullableRegion): Region {
  return containsRegion(area, region) ? area : findCommonRegion(getParentRegion(area), region);
}

/** Puts provinces in the customary order of `regions.sido`. Lower levels keep their order. */
export function sortByProvince(regions: Schemas["Region"][]): Schemas["Region"][] {
  const provinces = Object.keys(t("regions.sido", { returnObjects: true }));
  return [...regions].sort(
    (first, second) => provinces.indexOf(first.sido) - provinces.indexOf(second.sido),
  );
}
