import type { Schemas } from "../../api/types";
import type { Region } from "./regions";

type FilterSuggestion = Schemas["FilterSuggestion"];

/** A region word alone stays text, because it is often a name too: 청담 is a dong and a chain. */
function isOnlyFilters({ subjects, grade, searchText }: FilterSuggestion): boolean {
  return searchText === "" && (subjects.length > 0 || grade !== null);
}

/** The filters that replace submitted text. Of dongs with one name, it prefers the selected province's. */
export function chooseFilterSuggestion(
  suggestions: FilterSuggestion[],
  selectedRegion: Region,
): FilterSuggestion | undefined {
  const candidates = suggestions.filter(isOnlyFilters);
  const [bestMatch] = candidates;
  const namesakes = candidates.filter(({ region }) => region?.dong === bestMatch?.region?.dong);
  return namesakes.find(({ region }) => region?.sido === selectedRegion.sido) ?? bestMatch;
}
