import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { deleteNotice, getNotice, listNotices, sendNotice } from "../../api/notices";
import type { RequestBody } from "../../api/types";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { useAccountKey } from "../../cache/queryKeys";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

export function useNotices() {
  const { id: academyId } = useCurrentAcademy();
  return useInfiniteQuery({
    queryKey: useAccountKey("notices", academyId),
    queryFn: ({ pageParam, signal }) => listNotices(academyId, pageParam, { signal }),
    staleTime: 0,
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
}

export function useNotice(noticeId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("notice", academyId, noticeId),
    queryFn: ({ signal }) => getNotice(academyId, noticeId, { signal }),
    staleTime: 0,
    meta: { isCachedOffline: true },
  });
}

export function useSendNotice() {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (body: RequestBody<"sendNotice">, options) => sendNotice(academyId, body, options),
    { invalidates: ["notices"] },
  );
}

export function useDeleteNotice() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (noticeId: string) => deleteNotice(academyId, noticeId),
    meta: { invalidates: ["notices"] },
  });
}
