import { callApi, type RequestOptions } from "./client";
import type { RequestQuery, Schemas } from "./types";

export type MarkerFilters = Omit<RequestQuery<"listMarkers">, keyof Schemas["Bounds"]>;

export function listMarkers(query: RequestQuery<"listMarkers">, options: RequestOptions) {
  return callApi("listMarkers", { query }, options);
}

export function getEnclosingRegion(bounds: Schemas["Bounds"]) {
  return callApi("getEnclosingRegion", { query: bounds });
}
