import { callApi, type RequestOptions } from "./client";
import type { RequestQuery } from "./types";

export function listRegions(query: RequestQuery<"listRegions">, options: RequestOptions) {
  return callApi("listRegions", { query }, options);
}
