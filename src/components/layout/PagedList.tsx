import { FlashList } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { Page } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { Column } from "../ui/Flex";
import { TextButton } from "../ui/TextButton";
import { QueryFallback, type QueryFallbackProps } from "./QueryFallback";
import { StaleDataBanner } from "./StaleDataBanner";
import { useScrollProps } from "./useScrollProps";

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedListProps<Item> extends QueryFallbackProps {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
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
  const scrollProps = useScrollProps(query.refetch);
  const loadedItems = getUsableData(query)?.pages.flatMap((page) => page.items);
  const items = loadedItems && applyEdits(loadedItems);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column gap="md">
          {items && <StaleDataBanner query={query} />}
          {header}
          {/* Ends a non-empty header with the column's gap. */}
          <View />
        </Column>
      }
      ListEmptyComponent={items ? emptyState : <QueryFallback {...fallbackProps} />}
      ListFooterComponent={items && query.hasNextPage ? <NextPageStatus query={query} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      {...scrollProps}
    />
  );
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <TextButton
      label={t(query.isError ? "common.tryAgain" : "common.showMore")}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.md },
  spinner: { padding: SPACE.md },
});
