import { callApi, type RequestOptions } from "./client";

export function getOwnership(options?: RequestOptions) {
  return callApi("getOwnership", {}, options);
}
