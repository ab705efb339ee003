import { keepPreviousData, noop, queryOptions, useQuery } from "@tanstack/react-query";
import { listSearchSuggestions, type SuggestionQuery } from "../../api/academies";
import { queryClient } from "../../cache/queryClient";
import { createDirectoryKey } from "../../cache/queryKeys";

function createSuggestionsQuery(query: SuggestionQuery) {
  return queryOptions({
    queryKey: createDirectoryKey("suggestions", query),
    // With no abort signal, the request outlives the suggestion list, so a submit can reuse it.
    queryFn: () => listSearchSuggestions(query),
  });
}

export function useSuggestions(query: SuggestionQuery) {
  return useQuery({ ...createSuggestionsQuery(query), placeholderData: keepPreviousData });
}

/** Resolves to undefined when the request fails. */
export async function fetchSuggestions(query: SuggestionQuery) {
  const options = createSuggestionsQuery(query);
  await queryClient.query(options).catch(noop);
  return queryClient.getQueryData(options.queryKey);
}
