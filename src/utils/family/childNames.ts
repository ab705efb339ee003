import { hasBatchim, josa } from "es-hangul";
import { getLanguage } from "../../locales/i18n";

/** A common family name and two syllables. A final 이 marks a given name instead, as in 서준이. */
const FULL_NAME_PATTERN =
  /^[김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노곽차][가-힣](?!이)[가-힣]$/;

function isKoreanName(name: string): boolean {
  return getLanguage() === "ko" && /[가-힣]$/.test(name);
}

function getGivenName(name: string): string {
  return FULL_NAME_PATTERN.test(name) ? name.slice(1) : name;
}

/** In Korean, returns the form that addresses a child: 김서준 becomes 서준아. */
export function formatVocativeName(name: string): string {
  return isKoreanName(name) ? josa(getGivenName(name), "아/야") : name;
}

/** In Korean, returns the subject of a family's sentence about a child: 김서준 becomes 서준이가. */
export function formatSubjectName(name: string): string {
  if (!isKoreanName(name)) return name;
  const givenName = getGivenName(name);
  return `${givenName}${hasBatchim(givenName) ? "이가" : "가"}`;
}
