import { getChoseong } from "es-hangul";

const IGNORED_CHARACTERS = /[\s.,·'()-]/g;

/** Stored names were normalized by this rule, so changing it requires refreshing every academy. */
export function normalizeName(name: string): string {
  return name
    .replaceAll(IGNORED_CHARACTERS, "")
    .replaceAll(/[A-Z]+/g, (letters) => letters.toLowerCase());
}

/** Replaces each syllable with its initial consonant, and keeps other characters. */
export function extractInitials(text: string): string {
  return text.replaceAll(/[가-힣]+/g, (syllables) => getChoseong(syllables));
}

export function listBigrams(text: string): string[] {
  const letters = Array.from(text);
  return letters.slice(1).map((lastLetter, start) => `${letters[start]}${lastLetter}`);
}

export function listTrigrams(text: string): string[] {
  const letters = Array.from(text);
  return letters
    .slice(2)
    .map((lastLetter, start) => `${letters[start]}${letters[start + 1]}${lastLetter}`);
}

/** Bigrams of the name and of its initials. Only 19 initials exist, so they also get trigrams. */
export function listNameTokens(searchName: string, initials: string): string[] {
  return [
    ...new Set(listBigrams(searchName).concat(listBigrams(initials), listTrigrams(initials))),
  ];
}
