import { infiniteQueryOptions, noop } from "@tanstack/react-query";
import { listBlocks } from "../api/community";
import { CURSOR_PAGING } from "./cursorPaging";
import { eraseQueries } from "./eraseQueries";
import { queryClient } from "./queryClient";
import { createAccountKey } from "./queryKeys";
import { POST_QUERIES } from "./queryNames";

export function createBlocksQuery(userId: string | null) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: createAccountKey(userId, "blocks"),
    queryFn: ({ pageParam, signal }) => listBlocks(pageParam, { signal }),
    meta: { isCachedOffline: true },
  });
}

/** A post does not identify its author, so a block erases every cached post. */
export async function applyBlockToCache(userId: string | null): Promise<void> {
  queryClient.infiniteQuery({ ...createBlocksQuery(userId), staleTime: 0 }).catch(noop);
  await Promise.all(POST_QUERIES.map((name) => eraseQueries(createAccountKey(userId, name))));
}
