import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function listListingChangeRequests(academyId: string, options: RequestOptions) {
  return callApi("listListingChangeRequests", { path: { academyId } }, options);
}

export function requestListingChanges(
  academyId: string,
  body: RequestBody<"requestListingChanges">,
) {
  return callApi("requestListingChanges", { path: { academyId }, body });
}

export function deleteListingChangeRequest(academyId: string, requestId: string) {
  return callApi("deleteListingChangeRequest", { path: { academyId, requestId } });
}
