import { callApi, type RequestOptions } from "./client";
import type { RequestQuery } from "./types";

export const MAX_NAME_QUERY_LENGTH = 50;

export type AcademySearchQuery = RequestQuery<"searchAcademies">;

/** The filters that choose an academy's representative course. */
export type PriceSelection = RequestQuery<"getAcademy">;

export function searchAcademies(query: AcademySearchQuery, options: RequestOptions) {
  return callApi("searchAcademies", { query }, options);
}

export function getAcademy(academyId: string, query: PriceSelection, options: RequestOptions) {
  return callApi("getAcademy", { path: { academyId }, query }, options);
}
