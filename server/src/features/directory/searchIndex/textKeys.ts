// A text key is what a user presses on the two-set Korean keyboard: 수학 is "tngkr". An unfinished
// syllable is then a prefix, Korean typed in Latin mode is the same key, and pg_trgm can index it in
// any database locale. After changing a rule here, add a migration that empties search_entries.
import { convertHangulToQwerty, getChoseong } from "es-hangul";

/** A shorter key has no trigram, and is part of almost every entry. */
export const MIN_SELECTIVE_KEY_LENGTH = 3;

/** Keeps only letters and digits, so the result has no LIKE wildcard. */
export function createPlainText(text: string): string {
  return text.toLowerCase().replaceAll(/[^\p{L}\p{N}]/gu, "");
}

/** "p" (ㅔ) becomes "o" (ㅐ), because the two vowels sound alike. */
export function createTextKey(text: string): string {
  return convertHangulToQwerty(createPlainText(text)).toLowerCase().replaceAll("p", "o");
}

/** Puts a space before each key, so that " tn" finds the keys that start with "tn". */
export function joinTextKeys(texts: string[]): string {
  const keys = new Set([...new Set(texts)].map(createTextKey));
  keys.delete("");
  return [...keys].map((key) => ` ${key}`).join("");
}

/** The registered name, and the name as people say it: without brackets, and 학원 for 교습소. */
export function listNameVariants(name: string): string[] {
  return [name, name.replaceAll(/\(.*?\)|\[.*?\]/g, "").replaceAll("교습소", "학원")];
}

/** Replaces each syllable with its initial consonant, and keeps other characters. */
export function extractInitials(text: string): string {
  return text.replaceAll(/[가-힣]+/g, (syllables) => getChoseong(syllables));
}
