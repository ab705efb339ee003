import { callApi, type RequestOptions } from "./client";

export function listFavorites(options: RequestOptions) {
  return callApi("listFavorites", {}, options);
}
