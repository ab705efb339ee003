import type { Database } from "../../../db/query.ts";
import { countMatches } from "../academies/searchQueries.ts";
import {
  isSportsSchoolSearch,
  parseSearchText,
  splitJoinedWords,
  type SearchWord,
} from "../academies/searchText.ts";
import { searchAcademies } from "../academies/service.ts";
import { isSelective } from "../academies/textMatch.ts";
import { listRegionsByTextKeys } from "../regions/queries.ts";
import { canNameFilter } from "../searchIndex/tagWords.ts";
import { createTextKey } from "../searchIndex/textKeys.ts";
import { chooseRegions, extractSubjectsAndGrade } from "./filterWords.ts";
import type { FilterSuggestion, SuggestionQuery, Suggestions } from "./schemas.ts";

const MAX_FILTER_SUGGESTION_COUNT = 3;
const MAX_ACADEMY_SUGGESTION_COUNT = 5;

/** Restores the suffix that parsing removed: 청담어 was typed as 청담어학원. */
function joinAsTyped(words: string[], typedWords: SearchWord[]): string {
  return words
    .map((word) => typedWords.find(({ key }) => key === createTextKey(word))?.text ?? word)
    .join(" ");
}

/** The ways to read the words as filters: one for each region that they can name. */
async function interpretWords(
  db: Database,
  { searchText, ...selectedRegion }: SuggestionQuery,
): Promise<Omit<FilterSuggestion, "academyCount">[]> {
  const typedWords = parseSearchText(searchText);
  const words = typedWords.flatMap((word) => splitJoinedWords(word.text));
  const { subjects, grade, otherWords } = extractSubjectsAndGrade(words);
  const regions = await listRegionsByTextKeys(
    db,
    otherWords.filter(canNameFilter).map(createTextKey),
  );
  if (regions.length > 0) {
    return chooseRegions(regions, otherWords, selectedRegion)
      .slice(0, MAX_FILTER_SUGGESTION_COUNT)
      .map((choice) => ({
        region: choice.region,
        subjects,
        grade,
        searchText: joinAsTyped(choice.otherWords, typedWords),
      }));
  }
  const hasFilterWords = otherWords.length < words.length;
  return hasFilterWords
    ? [{ region: null, subjects, grade, searchText: joinAsTyped(otherWords, typedWords) }]
    : [];
}

async function suggestFilters(db: Database, query: SuggestionQuery) {
  const suggestions: FilterSuggestion[] = [];
  for (const filters of await interpretWords(db, query)) {
    const search = {
      ...(filters.region ?? query),
      subject: filters.subjects,
      grade: filters.grade ?? undefined,
      searchText: filters.searchText,
    };
    const academyCount = await countMatches(db, search);
    // Few music and art academies state a grade. The result list offers those with unknown values.
    const hasCandidates =
      academyCount > 0 || (await countMatches(db, { ...search, includeUnknown: true })) > 0;
    if (hasCandidates) suggestions.push({ ...filters, academyCount });
  }
  return suggestions;
}

async function suggestAcademies(db: Database, { searchText, ...selectedRegion }: SuggestionQuery) {
  const search = { searchText, sort: "relevance", limit: MAX_ACADEMY_SUGGESTION_COUNT } as const;
  if (selectedRegion.sido) {
    const { items } = await searchAcademies(db, { ...search, ...selectedRegion });
    if (items.length > 0) return items;
  }
  // A subject or grade alone matches too much of the country to suggest any academy.
  const terms = parseSearchText(searchText).flatMap((word) => word.terms);
  return terms.every((term) => term.field) ? [] : (await searchAcademies(db, search)).items;
}

export async function listSuggestions(db: Database, query: SuggestionQuery): Promise<Suggestions> {
  // The first keystrokes match a large part of the directory, which suggests nothing.
  const isSpecific = parseSearchText(query.searchText).some(isSelective);
  return {
    filters: isSpecific ? await suggestFilters(db, query) : [],
    academies: isSpecific ? await suggestAcademies(db, query) : [],
    isSportsSchoolSearch: isSportsSchoolSearch(query.searchText),
  };
}
