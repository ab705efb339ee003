// SQL for typed words, on the search_entries row `entry`.
import sql, { join, type Sql } from "sql-template-tag";
import { createTextKey, MIN_SELECTIVE_KEY_LENGTH } from "../searchIndex/textKeys.ts";
import { listTagSplits, type JoinedWord, type SearchTerm, type SearchWord } from "./searchText.ts";

const ACADEMY_SUFFIX_KEY = createTextKey("학원");

const IS_FIELD_UNKNOWN = {
  subject: sql`entry.subjects IS NULL`,
  grade: sql`entry.has_unknown_grade_bands`,
};

const matchAnywhere = (keys: Sql, key: string) => sql`${keys} LIKE ${`%${key}%`}`;
const matchStart = (keys: Sql, key: string) => sql`${keys} LIKE ${`% ${key}%`}`;

export function isSelective({ key }: SearchWord | SearchTerm): boolean {
  return key.length >= MIN_SELECTIVE_KEY_LENGTH;
}

function getSearchedKeys({ isInitials }: SearchWord | SearchTerm): Sql {
  return isInitials ? sql`entry.initial_keys` : sql`entry.all_keys`;
}

/** The 대치 in the name of an academy in 대치동 was typed as a region. */
function matchNameOnly({ key }: SearchTerm): Sql {
  return sql`${matchAnywhere(sql`entry.name_keys`, key)} AND NOT ${matchStart(sql`entry.tag_keys`, key)}`;
}

function matchTagAndWord({ tag, word }: JoinedWord): Sql {
  return sql`${matchStart(sql`entry.tag_keys`, createTextKey(tag))}
    AND ${matchAnywhere(sql`entry.all_keys`, createTextKey(word))}`;
}

/** Every split of a joined word keeps its first and last two letters, so the text index looks those up. */
function matchText(term: SearchTerm): Sql {
  const hasKey = matchAnywhere(getSearchedKeys(term), term.key);
  const splits = listTagSplits(term.text);
  if (splits.length === 0) return hasKey;
  return sql`(${matchAnywhere(sql`entry.all_keys`, createTextKey(term.text.slice(0, 2)))}
    AND ${matchAnywhere(sql`entry.all_keys`, createTextKey(term.text.slice(-2)))}
    AND (${hasKey} OR ${join(splits.map(matchTagAndWord), " OR ")}))`;
}

/** An unknown value does not hide a typed name: "새봄 초등" finds a 새봄학원 that states no grade. */
function matchTerm(term: SearchTerm, nameTerms: SearchTerm[]): Sql {
  const hasKey = matchText(term);
  if (!term.field || nameTerms.length === 0) return hasKey;

  const isNamed = join(nameTerms.map(matchNameOnly), " OR ");
  return sql`(${hasKey} OR ${IS_FIELD_UNKNOWN[term.field]} AND (${isNamed}))`;
}

/** Every word must match. When all are short, such as "수" or "ㅎㄱ", the first must start the name. */
export function matchWords(words: SearchWord[]): Sql {
  const [firstWord] = words;
  if (!firstWord) return sql`TRUE`;

  const terms = words.flatMap((word) => word.terms);
  const nameTerms = terms.filter((term) => !term.field && isSelective(term));
  const conditions = terms.map((term) => matchTerm(term, nameTerms));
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
