import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import {
  countUnreadInboxItems,
  getInboxItem,
  listInboxItems,
  markInboxItemsRead,
} from "../../api/inbox";
import type { Page, Schemas } from "../../api/types";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { useAccountKey } from "../../cache/queryKeys";
import { INBOX_QUERIES, NOTIFICATION_QUERIES } from "../../cache/queryNames";

export interface InboxFilter {
  childId?: string;
  kind?: Schemas["InboxKind"];
}

export function useInboxItems(filter: InboxFilter) {
  return useInfiniteQuery({
    queryKey: useAccountKey("inbox", filter),
    queryFn: ({ pageParam, signal }) =>
      listInboxItems({ ...filter, cursor: pageParam }, { signal }),
    staleTime: 0,
    meta: { isCachedOffline: true },
    ...CURSOR_PAGING,
  });
}

function findListedItem(queryClient: QueryClient, queryKey: QueryKey, itemId: string) {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Schemas["InboxItem"]>>>({
    queryKey,
    type: "active",
  });
  for (const [listKey, list] of lists) {
    const item = list?.pages.flatMap((page) => page.items).find(({ id }) => id === itemId);
    if (item) return { item, updatedAt: queryClient.getQueryState(listKey)?.dataUpdatedAt };
  }
  return undefined;
}

/** Starts from the list's copy, so a listed item opens at once and offline. */
export function useInboxItem(itemId: string) {
  const listedItem = findListedItem(useQueryClient(), useAccountKey("inbox"), itemId);
  return useQuery({
    queryKey: useAccountKey("inboxItem", itemId),
    queryFn: ({ signal }) => getInboxItem(itemId, { signal }),
    initialData: listedItem?.item,
    initialDataUpdatedAt: listedItem?.updatedAt,
    meta: { isCachedOffline: true },
  });
}

/** Has an element for each child with unread items. */
export function useUnreadInboxCounts() {
  const { data } = useQuery({
    queryKey: useAccountKey("unreadInboxCounts"),
    queryFn: ({ signal }) => countUnreadInboxItems({ signal }),
    // A push that arrives in the background reaches no listener.
    refetchOnWindowFocus: "always",
    meta: { isCachedOffline: true },
  });
  return data?.items ?? [];
}

export function useMarkInboxItemsRead() {
  return useMutation({
    mutationFn: markInboxItemsRead,
    meta: { invalidates: [...INBOX_QUERIES, ...NOTIFICATION_QUERIES] },
  });
}
