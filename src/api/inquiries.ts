import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

const STAGE_PAGE_SIZE = 50;

export function sendInquiry(
  academyId: string,
  body: RequestBody<"sendInquiry">,
  options: RequestOptions,
) {
  return callApi("sendInquiry", { path: { academyId }, body }, options);
}

export function listSentInquiries(cursor: string | undefined, signal: AbortSignal) {
  return callApi("listSentInquiries", { query: { cursor } }, { signal });
}

export function getInquiryBoard(
  academyId: string,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  const query = { cursor, limit: STAGE_PAGE_SIZE };
  return callApi("getInquiryBoard", { path: { academyId }, query }, { signal });
}

export function listArchivedInquiries(
  academyId: string,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  return callApi("listArchivedInquiries", { path: { academyId }, query: { cursor } }, { signal });
}
