import { GRADE_BAND_WORDS, listTagCompletions, SUBJECT_WORDS } from "../searchIndex/tagWords.ts";
import { createPlainText, createTextKey } from "../searchIndex/textKeys.ts";
import { expandAbbreviation, removeStopWords, replaceSynonym } from "./synonyms.ts";

/** A key that a match must contain. */
export interface SearchTerm {
  text: string;
  key: string;
  isInitials: boolean;
  /** The kind of value that it names, such as "subject" for 수학. */
  field: "subject" | "grade" | null;
}

export interface SearchWord {
  /** The typed letters and digits, in lower case. */
  text: string;
  /** The text key, without a final 학원 or 교습소. */
  key: string;
  /** Several for joined words such as "분당수학", and otherwise one. */
  terms: SearchTerm[];
  isInitials: boolean;
}

export interface JoinedWord {
  /** The part that may name a region, subject or grade band. */
  tag: string;
  word: string;
}

/** Each word costs work for every match, and further words rarely narrow a search. */
const MAX_WORD_COUNT = 6;

/** People call every kind 학원, whereas 교습소 or 어학원 as a word of its own asks for that kind. */
const TYPE_SUFFIX = /((?<!^어)학원|(?<=.)(교습소|과외))$/;
/** Two or more consonants. The keyboard joins some pairs into one letter, as in ㅄ. */
const INITIALS = /([ㄱ-ㅎ]{2,}|[ㄳㄵㄶㄺ-ㅀㅄ])/;
const JOINED_SUBJECT =
  /(?<=..)(?<![중외한])(?=(?:국어|영어|수학|과학|코딩|음악|미술|피아노|논술|파닉스|발레|국영수|(?<!국)영수)$)/;
const JOINED_GRADE_BAND = /(?<=..)(?=(?:유아|초등|중등|고등)$)/;

/** Two or three syllables at either end: 분당황소, 정자동황소, 황소분당 and 황소정자동. */
const JOINED_TAGS = [
  /^(?<tag>[가-힣]{2})(?<word>.{2,})$/u,
  /^(?<tag>[가-힣]{3})(?<word>.{2,})$/u,
  /^(?<word>.{2,})(?<tag>[가-힣]{2})$/u,
  /^(?<word>.{2,})(?<tag>[가-힣]{3})$/u,
];

const SPORTS_SCHOOL_WORD = /태권|합기도|검도|주짓수|복싱|줄넘기|축구|농구/;
/** 수영 and 유도 are also parts of names, such as 수영구. */
const FINAL_SPORTS_SCHOOL_WORD = /(^|\s)(수영|유도)\s?(장|관|교실|학원)?$/;

/** Separates a final grade band and subject: "분당초등수학학원" gives 분당, 초등 and 수학. */
export function splitJoinedWords(text: string): string[] {
  return text
    .replace(TYPE_SUFFIX, "")
    .split(JOINED_SUBJECT)
    .flatMap((part) => part.split(JOINED_GRADE_BAND))
    .map(replaceSynonym)
    .flatMap(expandAbbreviation);
}

/** Only an academy's own tags can tell which split is right, so this lists every candidate. */
export function listTagSplits(text: string): JoinedWord[] {
  return JOINED_TAGS.flatMap((pattern) => {
    const { tag, word } = pattern.exec(text)?.groups ?? {};
    return tag && word ? { tag, word } : [];
  });
}

function findNamedField(text: string): SearchTerm["field"] {
  if (Object.values(SUBJECT_WORDS).flat().includes(text)) return "subject";
  const gradeWords = Object.values(GRADE_BAND_WORDS).flat();
  return listTagCompletions(text).some((word) => gradeWords.includes(word)) ? "grade" : null;
}

function createSearchWord(text: string): SearchWord {
  const isInitials = INITIALS.test(text);
  const terms = splitJoinedWords(text).map((part) => ({
    text: part,
    key: createTextKey(part),
    isInitials,
    field: findNamedField(part),
  }));
  return { text, key: createTextKey(text.replace(TYPE_SUFFIX, "")), terms, isInitials };
}

/** Ignores punctuation, a repeated word, a stop word, and 학원 as a word of its own. */
export function parseSearchText(searchText = ""): SearchWord[] {
  const texts = searchText.split(/\s+/).flatMap((text) => createPlainText(text).split(INITIALS));
  const indexedTexts = removeStopWords(texts.filter((text) => text !== "")).map(replaceSynonym);
  const words = [...new Set(indexedTexts)].map(createSearchWord).filter((word) => word.key !== "");
  return words.slice(0, MAX_WORD_COUNT);
}

/** Sports schools register with the local government, so the education offices' data lacks them. */
export function isSportsSchoolSearch(searchText = ""): boolean {
  return SPORTS_SCHOOL_WORD.test(searchText) || FINAL_SPORTS_SCHOOL_WORD.test(searchText);
}
