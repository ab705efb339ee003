import { useMutation, useQuery } from "@tanstack/react-query";
import * as rosterApi from "../../api/roster";
import { useAccountKey } from "../../cache/queryKeys";
import { LINKED_ACADEMY_QUERIES, STUDENT_QUERIES } from "../../cache/queryNames";

/** The academies that a parent's children are linked to, with what is due at each. */
export function useRosterLinks() {
  return useQuery({
    queryKey: useAccountKey("rosterLinks"),
    queryFn: ({ signal }) => rosterApi.listRosterLinks({ signal }),
    meta: { isCachedOffline: true },
  });
}

export function usePreviewRosterInvite() {
  return useMutation({ mutationFn: rosterApi.previewRosterInvite });
}

export function useAcceptRosterInvite() {
  return useMutation({
    mutationFn: rosterApi.acceptRosterInvite,
    meta: { invalidates: LINKED_ACADEMY_QUERIES },
  });
}

export function useDeleteRosterLink() {
  return useMutation({
    mutationFn: rosterApi.deleteRosterLink,
    meta: { invalidates: LINKED_ACADEMY_QUERIES },
  });
}

export function useIssueRosterInvite() {
  return useMutation({
    mutationFn: rosterApi.issueRosterInvite,
    meta: { invalidates: ["rosterEntry"] },
  });
}

export function useRevokeRosterInvite() {
  return useMutation({
    mutationFn: rosterApi.revokeRosterInvite,
    meta: { invalidates: ["rosterEntry"] },
  });
}

export function useUnlinkRosterEntry() {
  return useMutation({
    mutationFn: rosterApi.unlinkRosterEntry,
    meta: { invalidates: STUDENT_QUERIES },
  });
}
