// Words that parents type but that no listing contains.

const SYNONYMS: [pattern: RegExp, indexedWord: string][] = [
  [/^([3-7][세살]|유치원생?|미취학)$/, "유아"],
  [/^(초등?[1-6](학년)?|[4-6저고]학년|([89]|1[0-3])[세살]|예비초등?1?|초등학교)$/, "초등"],
  [/^(중등?[1-3](학년)?|예비중등?1?|중학교)$/, "중등"],
  [/^(고등?[1-3](학년)?|예비고등?1?|고등학교)$/, "고등"],
  [/^(영유|영어유치원)$/, "유아영어"],
  [/^과탐$/, "과학"],
  [/^사탐$/, "사회"],
  // Listings have the legal dong, which the numbered administrative dongs divide: 목5동, 송도1동.
  [/^([가-힣])\d\d?동$/, "$1동"],
  [/^([가-힣]{2,3})\d\d?동$/, "$1"],
  // Endings that only qualify a region or a name: 분당점, 대치역, 송도국제도시, 분당에서, 수학학원추천.
  [/^(.{2,}?)(지?점|캠퍼스|역|(신|국제)도시|에서?|근처|주변|추천)$/, "$1"],
];

/** Every school has years 1 to 3, so they name no grade band. */
const STOP_WORD =
  /^(추천|근처|주변|인근|후기|가격|비용|학원비|수강료|과외|곳|있는|(잘하는|잘가르치는|유명한|괜찮은|저렴한)(곳|학원)?|[1-3]학년)$/;

/** Returns 중등 for 중2, and `word` itself when it is no synonym. */
export function replaceSynonym(word: string): string {
  const synonym = SYNONYMS.find(([pattern]) => pattern.test(word));
  return synonym ? word.replace(...synonym) : word;
}

export function expandAbbreviation(word: string): string[] {
  if (word === "국영수") return ["국어", "영어", "수학"];
  return word === "영수" ? ["영어", "수학"] : [word];
}

/** Keeps `words` when all are stop words, because a search without words matches everything. */
export function removeStopWords(words: string[]): string[] {
  const otherWords = words.filter((word) => !STOP_WORD.test(word));
  return otherWords.length > 0 ? otherWords : words;
}
