import { callApi, type RequestOptions } from "./client";
import type { RequestQuery } from "./types";

export const MAX_SEARCH_TEXT_LENGTH = 50;

export type AcademySearchQuery = RequestQuery<"searchAcademies">;

export type SuggestionQuery = RequestQuery<"listSearchSuggestions">;

/** The filters that choose an academy's representative course. */
export type PriceSelection = RequestQuery<"getAcademy">;

export function searchAcademies(query: AcademySearchQuery, options: RequestOptions) {
  return callApi("searchAcademies", { query }, options);
}

export function getAcademy(academyId: string, query: PriceSelection, options: RequestOptions) {
  return callApi("getAcademy", { path: { academyId }, query }, options);
}

export function listSearchSuggestions(query: SuggestionQuery) {
  return callApi("listSearchSuggestions", { query });
}

export function listBuildingAcademies(academyId: string, options: RequestOptions) {
  return callApi("listBuildingAcademies", { path: { academyId } }, options);
}
