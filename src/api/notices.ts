import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function listNotices(
  academyId: string,
  cursor: string | undefined,
  options: RequestOptions,
) {
  return callApi("listNotices", { path: { academyId }, query: { cursor } }, options);
}

export function getNotice(academyId: string, noticeId: string, options: RequestOptions) {
  return callApi("getNotice", { path: { academyId, noticeId } }, options);
}

export function sendNotice(
  academyId: string,
  body: RequestBody<"sendNotice">,
  options: RequestOptions,
) {
  return callApi("sendNotice", { path: { academyId }, body }, options);
}

export function deleteNotice(academyId: string, noticeId: string) {
  return callApi("deleteNotice", { path: { academyId, noticeId } });
}
