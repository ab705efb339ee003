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

export function addPhoneInquiry(
  academyId: string,
  body: RequestBody<"addPhoneInquiry">,
  options: RequestOptions,
) {
  return callApi("addPhoneInquiry", { path: { academyId }, body }, options);
}

export function deletePhoneInquiry(academyId: string, inquiryId: string) {
  return callApi("deletePhoneInquiry", { path: { academyId, inquiryId } });
}

export function listSentInquiries(cursor: string | undefined, options: RequestOptions) {
  return callApi("listSentInquiries", { query: { cursor } }, options);
}

export function getInquiryBoard(
  academyId: string,
  cursor: string | undefined,
  options: RequestOptions,
) {
  const query = { cursor, limit: STAGE_PAGE_SIZE };
  return callApi("getInquiryBoard", { path: { academyId }, query }, options);
}

export function listArchivedInquiries(
  academyId: string,
  cursor: string | undefined,
  options: RequestOptions,
) {
  return callApi("listArchivedInquiries", { path: { academyId }, query: { cursor } }, options);
}
