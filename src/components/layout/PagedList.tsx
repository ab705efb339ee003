import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { Page } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { NextPageStatus } from "./NextPageStatus";
import { QueryFallback, type QueryFallbackProps } from "./QueryFallback";
import { StaleDataBanner } from "./StaleDataBanner";
import { VirtualList, type VirtualListProps } from "./VirtualList";

interface PagedListProps<Item>
  extends QueryFallbackProps, Pick<VirtualListProps<Item>, "renderItem" | "emptyState" | "header"> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Overlays queued edits on the loaded items. */
  applyEdits?: (items: Item[]) => Item[];
}

/** An endless, virtualized list with every state of its query and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  renderItem,
  emptyState,
  header,
  applyEdits = (items) => items,
  ...fallbackProps
}: PagedListProps<Item>) {
  const { query } = fallbackProps;
  const loadedItems = getUsableData(query)?.pages.flatMap((page) => page.items);
  const items = loadedItems && applyEdits(loadedItems);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      header={
        <>
          {items && <StaleDataBanner query={query} />}
          {header}
        </>
      }
      emptyState={items ? emptyState : <QueryFallback {...fallbackProps} />}
      footer={items && query.hasNextPage ? <NextPageStatus query={query} /> : null}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
    />
  );
}
