// SQL for typed words, on the search_entries row `entry`.
import sql, { join, type Sql } from "sql-template-tag";
import { createTextKey } from "../searchIndex/textKeys.ts";
import type { SearchWord } from "./searchText.ts";

/** A shorter key has no trigram, and is part of almost every entry. */
export const MIN_SELECTIVE_KEY_LENGTH = 3;

const ACADEMY_SUFFIX_KEY = createTextKey("학원");

const matchAnywhere = (keys: Sql, key: string) => sql`${keys} LIKE ${`%${key}%`}`;
const matchStart = (keys: Sql, key: string) => sql`${keys} LIKE ${`% ${key}%`}`;

export function isSelective({ key }: SearchWord): boolean {
  return key.length >= MIN_SELECTIVE_KEY_LENGTH;
}

function getSearchedKeys({ isInitials }: SearchWord): Sql {
  return isInitials ? sql`entry.initial_keys` : sql`entry.all_keys`;
}

/** Every word must match. When all are short, such as "수" or "ㅎㄱ", the first must start the name. */
export function matchWords(words: SearchWord[]): Sql {
  const [firstWord] = words;
  if (!firstWord) return sql`TRUE`;

  const conditions = words.flatMap((word) =>
    word.requiredKeys.map((key) => matchAnywhere(getSearchedKeys(word), key)),
  );
  if (!words.some(isSelective)) {
    conditions.unshift(sql`${getSearchedKeys(firstWord)} LIKE ${` ${firstWord.key}%`}`);
  }
  return join(conditions, " AND ");
}

/** A word that matches only a course or the building scores 0. */
function selectWordScore({ text, key, isInitials }: SearchWord): Sql {
  if (isInitials) {
    return sql`CASE
      WHEN entry.initial_keys || ' ' LIKE ${` ${key} %`} THEN 8
      WHEN ${matchStart(sql`entry.initial_keys`, key)} THEN 6
      ELSE 4 END`;
  }
  // "ems" is also the key of 든, so a name with those Latin letters has to score higher.
  const isLiteralName = /[a-z]/.test(text)
    ? matchAnywhere(sql`entry.plain_name`, text)
    : sql`entry.plain_name = ${text}`;
  return sql`CASE
    WHEN ${isLiteralName} THEN 12
    WHEN ${matchStart(sql`entry.tag_keys`, key)} THEN 10
    WHEN ${matchStart(sql`entry.name_keys`, key + ACADEMY_SUFFIX_KEY)} THEN 8
    WHEN ${matchStart(sql`entry.name_keys`, key)} THEN 6
    WHEN ${matchAnywhere(sql`entry.name_keys`, key)} THEN 4
    ELSE 0 END`;
}

function matchPhrase(words: SearchWord[]): Sql {
  return matchAnywhere(sql`entry.name_keys`, words.map((word) => word.key).join(""));
}

/** How well an entry matches: the sum of its words' scores, plus 3 when the name has them in a row. */
export function selectTextScore(words: SearchWord[]): Sql {
  if (words.length === 0) return sql`0`;

  const scores = words.map(selectWordScore);
  if (words.length > 1) {
    scores.push(
      sql`CASE WHEN ${matchPhrase(words)} OR ${matchPhrase(words.toReversed())} THEN 3 ELSE 0 END`,
    );
  }
  return sql`(${join(scores, " + ")})`;
}
