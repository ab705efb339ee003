import { callApi, type RequestOptions } from "./client";

export function fetchHousehold(options: RequestOptions) {
  return callApi("getHousehold", {}, options);
}
