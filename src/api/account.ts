import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function requestSignInCode(email: string) {
  return callApi("requestSignInCode", { body: { email } });
}

export function verifySignInCode(body: RequestBody<"verifySignInCode">) {
  return callApi("verifySignInCode", { body });
}

export function revokeToken(token: string) {
  return callApi("signOut", {}, { token });
}

export function getProfile(options?: RequestOptions) {
  return callApi("getProfile", {}, options);
}

export function updateProfile(body: RequestBody<"updateProfile">) {
  return callApi("updateProfile", { body });
}

export function deleteAccount() {
  return callApi("deleteAccount", {});
}

export function getComparison() {
  return callApi("getComparison", {});
}
