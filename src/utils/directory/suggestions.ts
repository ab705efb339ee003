import type { Schemas } from "../../api/types";
import { containsRegion, type Region } from "./regions";

type FilterSuggestion = Schemas["FilterSuggestion"];

/** A region word alone stays text, because it is often a name too: 청담 is a dong and a chain. */
function isOnlyFilters({ subjects, grade, searchText }: FilterSuggestion): boolean {
  return searchText === "" && (subjects.length > 0 || grade !== null);
}

/**
 * The filters that replace submitted text. Of dongs with one name, it prefers the selected
 * district's, then the selected province's.
 */
export function chooseFilterSuggestion(
  suggestions: FilterSuggestion[],
  selectedRegion: Region,
): FilterSuggestion | undefined {
  const candidates = suggestions.filter(isOnlyFilters);
  const [bestMatch] = candidates;
  const namesakes = candidates.filter(({ region }) => region?.dong === bestMatch?.region?.dong);
  const provinceMatches = namesakes.filter(({ region }) => region?.sido === selectedRegion.sido);
  const districtMatch = provinceMatches.find(
    ({ region }) => region?.dong && region.sigungu === selectedRegion.sigungu,
  );
  return districtMatch ?? provinceMatches[0] ?? bestMatch;
}

/** Moves "시대인재 대치" to 대치동 when the selected region has no match and the best one is there. */
export function chooseOtherRegion(
  { filters, academies: [bestMatch] }: Schemas["SearchSuggestions"],
  selectedRegion: Region,
): FilterSuggestion | undefined {
  if (!bestMatch || containsRegion(selectedRegion, bestMatch)) return undefined;
  return filters.find(({ region }) => region && containsRegion(region, bestMatch));
}
