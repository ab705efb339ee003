import { useMutation, useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "../../api/errors";
import * as rosterApi from "../../api/roster";
import { invalidateQueries } from "../../cache/queryClient";
import { useAccountKey } from "../../cache/queryKeys";
import { LINKED_ACADEMY_QUERIES, STUDENT_QUERIES, type QueryName } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";

const INVITE_QUERIES: QueryName[] = ["rosterEntry", "rosterInvites"];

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

interface InviteAcceptance {
  childId: string;
  academyId: string;
  code: string;
}

/** Also succeeds when an attempt whose response was lost, or another guardian, has used `code`. */
async function linkChild({ childId, academyId, code }: InviteAcceptance): Promise<void> {
  try {
    await rosterApi.acceptRosterInvite({ childId, code });
  } catch (error) {
    if (!hasErrorCode(error, "invalidRosterInviteCode")) throw error;
    const { items } = await rosterApi.listRosterLinks({});
    if (!items.some((link) => link.childId === childId && link.academyId === academyId))
      throw error;
  }
}

export function useAcceptRosterInvite() {
  return useMutation({
    mutationFn: linkChild,
    meta: { invalidates: LINKED_ACADEMY_QUERIES },
  });
}

export function useDeleteRosterLink() {
  return useMutation({
    mutationFn: rosterApi.deleteRosterLink,
    meta: { invalidates: LINKED_ACADEMY_QUERIES },
  });
}

export function useRosterInvites() {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("rosterInvites", academyId),
    queryFn: ({ signal }) => rosterApi.listRosterInvites(academyId, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useIssueRosterInvites() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (rosterEntryIds: string[]) =>
      rosterApi.issueRosterInvites(academyId, rosterEntryIds),
    meta: { invalidates: INVITE_QUERIES },
    onSuccess({ items }, rosterEntryIds) {
      // The server skips the students who were linked or deleted since the roster was fetched.
      if (items.length < rosterEntryIds.length) void invalidateQueries(["roster"]);
    },
  });
}

export function useIssueRosterInvite() {
  return useMutation({
    mutationFn: rosterApi.issueRosterInvite,
    meta: { invalidates: INVITE_QUERIES },
  });
}

export function useRevokeRosterInvite() {
  return useMutation({
    mutationFn: rosterApi.revokeRosterInvite,
    meta: { invalidates: INVITE_QUERIES },
  });
}

export function useUnlinkRosterEntry() {
  return useMutation({
    mutationFn: rosterApi.unlinkRosterEntry,
    meta: { invalidates: STUDENT_QUERIES },
  });
}
