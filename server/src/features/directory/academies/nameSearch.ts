import { combineCharacter } from "es-hangul";
import sql, { type Sql } from "sql-template-tag";
import {
  extractInitials,
  listBigrams,
  listTrigrams,
  normalizeName,
} from "../searchIndex/nameTokens.ts";

const INITIAL_CONSONANT = /[ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ]/;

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
  /** Set when the whole query is one token or one letter, so that name_token_counts counts it. */
  exactToken?: string;
}

function splitConsonantClusters(text: string): string {
  return text.replaceAll(/[ㄱ-ㅎ]/g, (letter) => CONSONANTS_BY_CLUSTER[letter] ?? letter);
}

function createLetterPattern(letter: string): string {
  if (INITIAL_CONSONANT.test(letter)) {
    return `[${letter}${combineCharacter(letter, "ㅏ")}-${combineCharacter(letter, "ㅣ", "ㅎ")}]`;
  }
  return letter.replace(/[\\^$*+?[\]{}|]/, "\\$&");
}

export function parseNameQuery(nameQuery = ""): NameSearch | null {
  const text = splitConsonantClusters(normalizeName(nameQuery));
  if (text === "") return null;

  if (!INITIAL_CONSONANT.test(text)) {
    const tokens = listBigrams(text);
    const condition = sql`strpos(entry.search_name, ${text}) > 0`;
    return { condition, tokens, exactToken: tokens.length <= 1 ? text : undefined };
  }

  const letters = Array.from(text);
  const initials = extractInitials(text);
  const tokens = letters.length > 2 ? listTrigrams(initials) : listBigrams(initials);
  const hasInitials = sql`strpos(entry.name_initials, ${initials}) > 0`;
  if (initials === text)
    return { condition: hasInitials, tokens, exactToken: tokens.length <= 1 ? text : undefined };

  const pattern = letters.map(createLetterPattern).join("");
  return {
    condition: sql`${hasInitials} AND entry.search_name ~ ${pattern}`,
    tokens,
  };
}
