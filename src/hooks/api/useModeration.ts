import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { blockAuthor, deleteBlock, reportPost } from "../../api/community";
import { applyBlockToCache, createBlocksQuery } from "../../cache/blockQueries";
import { POST_QUERIES } from "../../cache/queryNames";
import { useSession } from "../../state/session";

export function useBlocks() {
  return useInfiniteQuery(createBlocksQuery(useSession()?.userId ?? null));
}

export function useBlockAuthor() {
  const userId = useSession()?.userId ?? null;
  return useMutation({
    mutationFn: blockAuthor,
    onSuccess: () => void applyBlockToCache(userId),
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
