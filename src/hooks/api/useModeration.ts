import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { blockAuthor, deleteBlock, listBlocks, reportPost } from "../../api/community";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { useAccountKey } from "../../cache/queryKeys";
import { POST_QUERIES } from "../../cache/queryNames";

export function useBlocks() {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: useAccountKey("blocks"),
    queryFn: ({ pageParam, signal }) => listBlocks(pageParam, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useBlockAuthor() {
  return useMutation({
    mutationFn: blockAuthor,
    meta: { invalidates: ["blocks", ...POST_QUERIES] },
  });
}

export function useDeleteBlock() {
  return useMutation({
    mutationFn: deleteBlock,
    meta: { invalidates: ["blocks", ...POST_QUERIES] },
  });
}

export function useReportPost() {
  return useMutation({ mutationFn: reportPost, meta: { invalidates: POST_QUERIES } });
}
