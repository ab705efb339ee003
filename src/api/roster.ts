import { callApi, type RequestOptions } from "./client";

export interface RosterEntryPath {
  academyId: string;
  rosterEntryId: string;
}

export function getRoster(academyId: string, options: RequestOptions) {
  return callApi("getRoster", { path: { academyId } }, options);
}

export function getRosterEntry(path: RosterEntryPath, options: RequestOptions) {
  return callApi("getRosterEntry", { path }, options);
}

export function listRosterInvites(academyId: string, options: RequestOptions) {
  return callApi("listRosterInvites", { path: { academyId } }, options);
}

export function issueRosterInvites(academyId: string, rosterEntryIds: string[]) {
  return callApi("issueRosterInvites", { path: { academyId }, body: { rosterEntryIds } });
}

export function issueRosterInvite(path: RosterEntryPath) {
  return callApi("issueRosterInvite", { path });
}

export function revokeRosterInvite(path: RosterEntryPath) {
  return callApi("revokeRosterInvite", { path });
}

export function unlinkRosterEntry(path: RosterEntryPath) {
  return callApi("unlinkRosterEntry", { path });
}

export function previewRosterInvite(code: string) {
  return callApi("previewRosterInvite", { body: { code } });
}

export function acceptRosterInvite({ childId, code }: { childId: string; code: string }) {
  return callApi("acceptRosterInvite", { path: { childId }, body: { code } });
}

export function listRosterLinks(options: RequestOptions) {
  return callApi("listRosterLinks", {}, options);
}

export function deleteRosterLink(path: { childId: string; rosterEntryId: string }) {
  return callApi("deleteRosterLink", { path });
}
