import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";
import type { Region } from "../regions/schemas.ts";
import {
  GRADE_BAND_WORDS,
  listRegionWords,
  listTagCompletions,
  startsTagWord,
  SUBJECT_WORDS,
} from "../searchIndex/tagWords.ts";

/** Finds the subjects and the first grade band that `words` name. */
export function extractSubjectsAndGrade(words: string[]) {
  const completions = words.flatMap(listTagCompletions);
  const isNamed = (tagWords: string[]) => tagWords.some((word) => completions.includes(word));
  const subjects = subjectSchema.options.filter((subject) => isNamed(SUBJECT_WORDS[subject]));
  const grade = gradeBandSchema.options.find((band) => isNamed(GRADE_BAND_WORDS[band])) ?? null;
  const tagWords = [
    ...subjects.flatMap((subject) => SUBJECT_WORDS[subject]),
    ...(grade ? GRADE_BAND_WORDS[grade] : []),
  ];
  return { subjects, grade, otherWords: words.filter((word) => !startsTagWord(word, tagWords)) };
}

/** 송도 is also an unfinished 송동, which matters only when no region's name has 송도 itself. */
function preferLiteralNames(regions: Region[], words: string[]): Region[] {
  const literalMatches = regions.filter(({ name }) => words.some((word) => name.includes(word)));
  return literalMatches.length > 0 ? literalMatches : regions;
}

interface District {
  sido?: string;
  sigungu?: string;
}

function countSharedLevels(region: District, selectedRegion: District): number {
  if (region.sido !== selectedRegion.sido) return 0;
  return region.sigungu === selectedRegion.sigungu ? 2 : 1;
}

/**
 * Keeps the regions that account for the most words: "분당 정자" is the 정자동 in 분당구 only. The
 * largest comes first, then those in the selected district and province.
 */
export function chooseRegions(regions: Region[], words: string[], selectedRegion: District) {
  const choices = preferLiteralNames(regions, words).map(({ sido, sigungu, dong }) => {
    const regionWords = [sido, sigungu, dong].flatMap(listRegionWords);
    return {
      region: { sido, sigungu: sigungu ?? undefined, dong: dong ?? undefined },
      otherWords: words.filter((word) => !startsTagWord(word, regionWords)),
    };
  });
  const minOtherWordCount = Math.min(...choices.map(({ otherWords }) => otherWords.length));
  const bestChoices = choices.filter(({ otherWords }) => otherWords.length === minOtherWordCount);
  const alternatives = bestChoices
    .slice(1)
    .sort(
      (a, b) =>
        countSharedLevels(b.region, selectedRegion) - countSharedLevels(a.region, selectedRegion),
    );
  return [...bestChoices.slice(0, 1), ...alternatives];
}
