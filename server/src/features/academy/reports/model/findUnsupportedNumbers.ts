import type { ReportFigures } from "../schemas.ts";

const NUMERAL_PATTERN = /\p{N}+(?:[.,]\p{N}+)*/gu;

const ENGLISH_NUMBER_WORD_PATTERN =
  /\b(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:twen|thir|four?|for|fif|six|seven|eigh|nine)(?:teen|ty)|hundred|once|twice|half)\b/gi;

/** A native or Sino-Korean number word that is followed by a counter. */
const KOREAN_NUMBER_WORD_PATTERN =
  /(?<![가-힣])(?:(?:열|스물)?(?:한|두|세|네|다섯|여섯|일곱|여덟|아홉)|열|스무|[이삼사오육칠팔구]?[십백][일이삼사오육칠팔구]?)\s?(?:번|회|차례|점|퍼센트)/g;

/** Returns the numbers in `text` that are not among `figures`, and every number that is spelled out. */
export function findUnsupportedNumbers(
  text: string,
  { attendance, subjects }: ReportFigures,
): string[] {
  const supportedValues = [
    ...Object.values(attendance),
    ...subjects.flatMap(({ scoreCount, average, change }) => [scoreCount, average, change]),
  ]
    .filter((value) => value !== null)
    .map(Math.abs);

  const normalizedText = text.normalize("NFKC");
  const findMatches = (pattern: RegExp): string[] => normalizedText.match(pattern) ?? [];
  return [
    ...findMatches(NUMERAL_PATTERN).filter((numeral) => !supportedValues.includes(Number(numeral))),
    ...findMatches(ENGLISH_NUMBER_WORD_PATTERN),
    ...findMatches(KOREAN_NUMBER_WORD_PATTERN),
  ];
}
