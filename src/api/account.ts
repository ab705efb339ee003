import { getInstallationId } from "../state/installation";
import { callApi, type RequestOptions } from "./client";
import { TERMS_VERSION } from "./legalTexts";
import type { RequestBody, RequestQuery } from "./types";

export function requestSignInCode(email: string) {
  return callApi("requestSignInCode", { body: { email, installationId: getInstallationId() } });
}

export function verifySignInCode(body: RequestBody<"verifySignInCode">) {
  return callApi("verifySignInCode", { body: { ...body, installationId: getInstallationId() } });
}

export function revokeToken(token: string) {
  return callApi("signOut", {}, { token });
}

export function listSessions(options: RequestOptions) {
  return callApi("listSessions", {}, options);
}

export function revokeSession(sessionId: string) {
  return callApi("revokeSession", { path: { sessionId } });
}

export function setDeviceName(deviceName: string) {
  return callApi("setDeviceName", { body: { deviceName, installationId: getInstallationId() } });
}

export function getProfile(options?: RequestOptions) {
  return callApi("getProfile", {}, options);
}

export function updateProfile(body: RequestBody<"updateProfile">) {
  return callApi("updateProfile", { body });
}

export function acceptTerms() {
  return callApi("acceptTerms", { body: { termsVersion: TERMS_VERSION } });
}

export function deleteAccount(query: RequestQuery<"deleteAccount">) {
  return callApi("deleteAccount", { query });
}

export function getSupportContact(options: RequestOptions) {
  return callApi("getSupportContact", {}, options);
}

export function getStoreLinks(options: RequestOptions) {
  return callApi("getStoreLinks", {}, options);
}

export function getComparison() {
  return callApi("getComparison", {});
}
