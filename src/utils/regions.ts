import { t } from "i18next";

/** Official Korean names. A missing level means the whole of the level above it. */
export interface Region {
  sido?: string;
  sigungu?: string;
  dong?: string;
}

/** Returns "서울" or "Seoul" for "서울특별시", and `sido` itself when it has no short name. */
export function formatSido(sido: string): string {
  const shortNames: Partial<Record<string, string>> = t("regions.sido", { returnObjects: true });
  return shortNames[sido] ?? sido;
}

/** Returns "서울 강남구 대치동", or "전국" for a region with no level. */
export function formatRegion(
  { sido, sigungu, dong }: { [Level in keyof Region]?: string | null },
  separator = " ",
): string {
  if (!sido) return t("regions.nationwide");
  return [formatSido(sido), sigungu, dong].filter(Boolean).join(separator);
}
