import { callApi, type RequestOptions } from "./client";
import type { RequestBody, RequestQuery } from "./types";

export function listMembers(academyId: string, options: RequestOptions) {
  return callApi("listMembers", { path: { academyId } }, options);
}

export function updateMember(
  academyId: string,
  memberId: string,
  body: RequestBody<"updateMember">,
) {
  return callApi("updateMember", { path: { academyId, memberId }, body });
}

export function removeMember(academyId: string, memberId: string, options: RequestOptions) {
  return callApi("removeMember", { path: { academyId, memberId } }, options);
}

export function leaveAcademy(academyId: string) {
  return callApi("leaveAcademy", { path: { academyId } });
}

export function issueMemberInvite(academyId: string, body: RequestBody<"issueMemberInvite">) {
  return callApi("issueMemberInvite", { path: { academyId }, body });
}

export function replaceMemberInviteCode(academyId: string, inviteId: string) {
  return callApi("replaceMemberInviteCode", { path: { academyId, inviteId } });
}

export function revokeMemberInvite(academyId: string, inviteId: string, options: RequestOptions) {
  return callApi("revokeMemberInvite", { path: { academyId, inviteId } }, options);
}

export function previewMemberInvite(code: string) {
  return callApi("previewMemberInvite", { body: { code } });
}

export function acceptMemberInvite(code: string) {
  return callApi("acceptMemberInvite", { body: { code } });
}

export function listChanges(
  academyId: string,
  query: RequestQuery<"listChanges">,
  options: RequestOptions,
) {
  return callApi("listChanges", { path: { academyId }, query }, options);
}
