import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import * as membersApi from "../../api/members";
import type { RequestBody, Schemas } from "../../api/types";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { invalidateQueries } from "../../cache/queryClient";
import { useAccountKey } from "../../cache/queryKeys";
import { MEMBERSHIP_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useEndMembership } from "./useEndMembership";
import { useIdempotentMutation } from "./useIdempotentMutation";

export function useMembers() {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("members", academyId),
    queryFn: ({ signal }) => membersApi.listMembers(academyId, { signal }),
    // An invite can be accepted, and a class added, at any time.
    staleTime: 0,
    meta: { isCachedOffline: true },
  });
}

export function useUpdateMember(memberId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (changes: RequestBody<"updateMember">) =>
      membersApi.updateMember(academyId, memberId, changes),
    meta: { invalidates: ["members"] },
  });
}

export function useRemoveMember() {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (memberId: string, options) => membersApi.removeMember(academyId, memberId, options),
    { invalidates: ["members", "reviews"] },
  );
}

export function useIssueMemberInvite() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (fields: RequestBody<"issueMemberInvite">) =>
      membersApi.issueMemberInvite(academyId, fields),
    meta: { invalidates: ["members"] },
  });
}

export function useReplaceMemberInviteCode() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (inviteId: string) => membersApi.replaceMemberInviteCode(academyId, inviteId),
    meta: { invalidates: ["members"] },
  });
}

export function useRevokeMemberInvite() {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (inviteId: string, options) => membersApi.revokeMemberInvite(academyId, inviteId, options),
    { invalidates: ["members"] },
  );
}

export function usePreviewMemberInvite() {
  return useMutation({ mutationFn: membersApi.previewMemberInvite });
}

/** Resolves after the memberships are fetched again, so My Academy opens on the new one. */
export function useAcceptMemberInvite() {
  return useMutation({
    mutationFn: membersApi.acceptMemberInvite,
    onSuccess: () => invalidateQueries(MEMBERSHIP_QUERIES),
  });
}

export function useLeaveAcademy() {
  return useEndMembership(membersApi.leaveAcademy, { invalidates: ["memberships"] });
}

export function useChanges(category: Schemas["ChangeCategory"] | undefined) {
  const { id: academyId } = useCurrentAcademy();
  const { i18n } = useTranslation();
  return useInfiniteQuery({
    queryKey: useAccountKey("changes", academyId, category, i18n.language),
    queryFn: ({ pageParam, signal }) =>
      membersApi.listChanges(academyId, { category, cursor: pageParam }, { signal }),
    // Most writes, by any member, add to the record.
    staleTime: 0,
    ...CURSOR_PAGING,
  });
}
