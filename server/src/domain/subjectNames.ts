import type { LocalizedText, Subject } from "./enums.ts";

/** Each name is written as it appears in the middle of a sentence. */
export const SUBJECT_NAMES: Record<Subject, LocalizedText> = {
  korean: { ko: "국어", en: "Korean" },
  english: { ko: "영어", en: "English" },
  math: { ko: "수학", en: "math" },
  science: { ko: "과학", en: "science" },
  socialStudies: { ko: "사회", en: "social studies" },
  coding: { ko: "코딩", en: "coding" },
  music: { ko: "음악", en: "music" },
  art: { ko: "미술", en: "art" },
  sports: { ko: "체육·무용", en: "sports" },
  foreignLanguage: { ko: "외국어", en: "foreign language" },
  other: { ko: "기타 과목", en: "other subjects" },
};
