import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function getOwnership(options: RequestOptions) {
  return callApi("getOwnership", {}, options);
}

export function submitClaim(body: RequestBody<"submitClaim">) {
  return callApi("submitClaim", { body });
}

export function withdrawClaim() {
  return callApi("withdrawClaim", {});
}
