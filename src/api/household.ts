import { callApi, type RequestOptions } from "./client";

export function getHousehold(options: RequestOptions) {
  return callApi("getHousehold", {}, options);
}
