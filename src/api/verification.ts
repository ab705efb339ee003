import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function listMemberships(options: RequestOptions) {
  return callApi("listMemberships", {}, options);
}

export function submitVerification(body: RequestBody<"submitVerification">) {
  return callApi("submitVerification", { body });
}

export function withdrawVerification() {
  return callApi("withdrawVerification", {});
}
