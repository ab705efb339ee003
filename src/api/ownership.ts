import { callApi, type RequestOptions } from "./client";

export function getOwnershipTransfer(academyId: string, options: RequestOptions) {
  return callApi("getOwnershipTransfer", { path: { academyId } }, options);
}

export function nameSuccessor(academyId: string, memberId: string) {
  return callApi("nameSuccessor", { path: { academyId }, body: { memberId } });
}

export function cancelOwnershipTransfer(academyId: string) {
  return callApi("cancelOwnershipTransfer", { path: { academyId } });
}

export function listOwnershipOffers(options: RequestOptions) {
  return callApi("listOwnershipOffers", {}, options);
}

export function declineOwnershipOffer(academyId: string) {
  return callApi("declineOwnershipOffer", { path: { academyId } });
}

export function getClosingPreview(academyId: string, options: RequestOptions) {
  return callApi("getClosingPreview", { path: { academyId } }, options);
}

export function closeAcademyAccount(academyId: string) {
  return callApi("closeAcademyAccount", { path: { academyId } });
}
