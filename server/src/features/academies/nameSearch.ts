import { combineCharacter, getChoseong } from "es-hangul";
import sql, { type Sql } from "sql-template-tag";

/** Valid as a JavaScript and as a PostgreSQL regular expression. */
const IGNORED_CHARACTERS = "[\\s\u00a0\u3000.,·'()-]";
const INITIAL_CONSONANT = /[ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ]/;
const SYLLABLE = /[가-힣]/g;

/** A Korean keyboard joins two initial consonants typed in a row, such as ㅂ and ㅅ, into one. */
const CONSONANTS_BY_CLUSTER: Record<string, string> = {
  ㄳ: "ㄱㅅ",
  ㄵ: "ㄴㅈ",
  ㄶ: "ㄴㅎ",
  ㄺ: "ㄹㄱ",
  ㄻ: "ㄹㅁ",
  ㄼ: "ㄹㅂ",
  ㄽ: "ㄹㅅ",
  ㄾ: "ㄹㅌ",
  ㄿ: "ㄹㅍ",
  ㅀ: "ㄹㅎ",
  ㅄ: "ㅂㅅ",
};

export interface NameSearch {
  /** The exact condition on the search_entries row `entry`. */
  condition: Sql;
  /** Tokens that every matching entry has. Empty for a single character. */
  tokens: string[];
  /** Set when the whole query is one token, so that the entries with it are exactly the matches. */
  exactToken?: string;
}

export function selectSearchName(name: Sql): Sql {
  return sql`lower(regexp_replace(${name} COLLATE "C", ${IGNORED_CHARACTERS}, '', 'g'))`;
}

/** Bigrams of the name. There are only 19 initial consonants, so they also get trigrams. */
export function selectNameTokens(searchName: Sql, initials: Sql): Sql {
  return sql`ARRAY(
    SELECT DISTINCT unnest(ARRAY[
      substr(${searchName}, start, 2), substr(${initials}, start, 2), substr(${initials}, start, 3)
    ])
    FROM generate_series(1, length(${searchName}) - 1) AS start
  )`;
}

/** Mirrors `selectSearchName`, whose C collation changes the case of ASCII letters only. */
function normalizeNameQuery(nameQuery: string): string {
  return nameQuery
    .replaceAll(new RegExp(IGNORED_CHARACTERS, "g"), "")
    .replaceAll(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replaceAll(/[ㄱ-ㅎ]/g, (letter) => CONSONANTS_BY_CLUSTER[letter] ?? letter);
}

function createNgrams(text: string, size: number): string[] {
  const letters = Array.from(text);
  return letters.slice(size - 1).map((_, start) => letters.slice(start, start + size).join(""));
}

function createLetterPattern(letter: string): string {
  if (INITIAL_CONSONANT.test(letter)) {
    return `[${letter}${combineCharacter(letter, "ㅏ")}-${combineCharacter(letter, "ㅣ", "ㅎ")}]`;
  }
  return letter.replace(/[\\^$*+?[\]{}|]/, "\\$&");
}

export function parseNameQuery(nameQuery = ""): NameSearch | null {
  const text = normalizeNameQuery(nameQuery);
  if (text === "") return null;

  if (!INITIAL_CONSONANT.test(text)) {
    const tokens = createNgrams(text, 2);
    const condition = sql`strpos(entry.search_name, ${text}) > 0`;
    return { condition, tokens, exactToken: tokens.find((token) => token === text) };
  }

  const letters = Array.from(text);
  const initials = text.replaceAll(SYLLABLE, (syllable) => getChoseong(syllable));
  const tokens = createNgrams(initials, letters.length > 2 ? 3 : 2);
  const hasInitials = sql`strpos(entry.name_initials, ${initials}) > 0`;
  if (initials === text)
    return { condition: hasInitials, tokens, exactToken: tokens.find((token) => token === text) };

  const pattern = letters.map(createLetterPattern).join("");
  return {
    condition: sql`${hasInitials} AND entry.search_name ~ ${pattern}`,
    tokens,
  };
}
