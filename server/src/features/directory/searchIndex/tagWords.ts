// The words by which users name a region, subject or grade band. A typed word may be the start of one.
import type { GradeBand, Subject } from "../../../domain/enums.ts";
import { findProvinceByName } from "../../../importer/parsers/provinces.ts";
import { createTextKey, MIN_SELECTIVE_KEY_LENGTH } from "./textKeys.ts";

export const SUBJECT_WORDS: Record<Subject, string[]> = {
  korean: ["국어", "korean"],
  english: ["영어", "english"],
  math: ["수학", "math"],
  science: ["과학", "science"],
  socialStudies: ["사회"],
  coding: ["코딩", "coding"],
  music: ["음악", "music"],
  art: ["미술", "art"],
  sports: ["체육", "무용", "sports"],
  foreignLanguage: ["외국어"],
  other: [],
};

export const GRADE_BAND_WORDS: Record<GradeBand, string[]> = {
  preschool: ["유아", "유치부"],
  elementary: ["초등학생", "초등부"],
  middle: ["중학생", "중등부"],
  high: ["고등학생", "고등부"],
  adult: ["성인"],
};

const SUBJECT_AND_GRADE_TAGS = [...Object.values(SUBJECT_WORDS), ...Object.values(GRADE_BAND_WORDS)]
  .flat()
  .map((text) => ({ text, key: createTextKey(text) }));

/** "성남시 분당구" is two words, and a province also has its short and former names. */
export function listRegionWords(regionName: string | null): string[] {
  if (!regionName) return [];
  return [...regionName.split(" "), ...(findProvinceByName(regionName)?.aliases ?? [])];
}

/** One syllable starts too many names to stand for a filter. */
export function canNameFilter(word: string): boolean {
  return word.length > 1 && createTextKey(word).length >= MIN_SELECTIVE_KEY_LENGTH;
}

export function startsTagWord(word: string, tagWords: string[]): boolean {
  const key = createTextKey(word);
  return canNameFilter(word) && tagWords.some((tagWord) => createTextKey(tagWord).startsWith(key));
}

/** Lists the subject and grade band words that start with `word`. */
export function listTagCompletions(word: string): string[] {
  if (!canNameFilter(word)) return [];
  const key = createTextKey(word);
  return SUBJECT_AND_GRADE_TAGS.filter((tag) => tag.key.startsWith(key)).map(({ text }) => text);
}
