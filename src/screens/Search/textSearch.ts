import { fetchSuggestions } from "../../hooks/api/useSuggestions";
import {
  applyFilterSuggestion,
  startTextSearch,
  useSearchSessionStore,
  widenRegionFromText,
} from "../../state/search";
import type { Region } from "../../utils/directory/regions";
import { chooseFilterSuggestion, chooseOtherRegion } from "../../utils/directory/suggestions";

/** Resolves to undefined when the request fails or the text has changed meanwhile. */
async function fetchCurrentSuggestions(searchText: string, region: Region) {
  const suggestions = await fetchSuggestions({ ...region, searchText });
  const session = useSearchSessionStore.getState();
  return session.draftText === null && session.searchText === searchText ? suggestions : undefined;
}

/** Searches for the text at once, then turns the words that name filters into chips. */
export async function submitWords(searchText: string, region: Region): Promise<void> {
  startTextSearch(searchText);
  const suggestions = await fetchCurrentSuggestions(searchText, region);
  if (!suggestions) return;

  const suggestion =
    chooseFilterSuggestion(suggestions.filters, region) ?? chooseOtherRegion(suggestions, region);
  const [bestMatch] = suggestions.academies;
  if (suggestion) applyFilterSuggestion(suggestion);
  else if (bestMatch) widenRegionFromText(bestMatch);
}

/** Searches for the text and turns no word into a chip. */
export async function submitLiteralText(searchText: string, region: Region): Promise<void> {
  startTextSearch(searchText);
  const bestMatch = (await fetchCurrentSuggestions(searchText, region))?.academies[0];
  if (bestMatch) widenRegionFromText(bestMatch);
}
