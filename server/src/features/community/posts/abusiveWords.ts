/** Whole words with no harmless reading. 날씨발표 and 씨발아 실험 only contain one. */
const ABUSIVE_WORD_PATTERNS = [
  /^(개?씨|개시)\d*[발팔]$/,
  /^(개?[시씨]\d*[발팔]|미친|병신)(놈|새끼)/,
  /^(개?씨\d*[발팔]년|개새끼|개색기|좆같)/,
  /^(mother)?fuck(ers?|ing|ed)?$/,
];

const DOUBTFUL_PATTERN =
  /[시씨]\d*[발팔]|[ㅅㅆ]ㅂ|ㅂㅅ|ㅈㄹ|병\d*신|개새끼|개색기|지랄|좆|존나|미친[놈년]|fuck|^(shit|bitch|asshole|cunt)s?$/;

/** Common words that contain a doubtful one, so that the operator is not asked about them. */
const ORDINARY_PATTERN =
  /[시씨]발(점|표|달|송|급|생|전|행|령|역|음)|(스쿨|키즈)존|\d시발|병신(고|청)|[ㄱ-ㅎ]+(초|중|고|학원|유치원|동|역|아파트)/g;

const SPACE_BETWEEN_LETTERS_PATTERN = /(?<=(?:^| )\S) (?=\S(?: |$))/g;

/** Drops the punctuation and invisible characters that can disguise a word. */
function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\d\s]|\p{Default_Ignorable_Code_Point}/gu, "")
    .split(/\s+/);
}

export function containsAbusiveWord(text: string): boolean {
  return splitWords(text).some((word) =>
    ABUSIVE_WORD_PATTERNS.some((pattern) => pattern.test(word)),
  );
}

/** Joins each run of one-letter words, such as "병 신". */
function joinSpacedLetters(words: string[]): string[] {
  return words.join(" ").replace(SPACE_BETWEEN_LETTERS_PATTERN, "").split(" ");
}

/** Whether the text is ambiguous, and so needs a manual review for abuse. */
export function containsDoubtfulWord(text: string): boolean {
  return joinSpacedLetters(splitWords(text)).some((word) =>
    DOUBTFUL_PATTERN.test(word.replace(ORDINARY_PATTERN, " ")),
  );
}
