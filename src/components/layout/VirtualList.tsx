import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { Action } from "../../hooks/useAction";
import { Column } from "../ui/Flex";
import { useScrollProps } from "./useScrollProps";
import { VirtualListCell } from "./VirtualListCell";

export interface VirtualListProps<Item> {
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  /** A view is recycled only for an item of the same type. */
  getItemType?: (item: Item) => string;
  emptyState: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactElement | null;
  /** Removes the space after the header and each item, for rows that join into one card. */
  isContiguous?: boolean;
  onRefresh?: Action;
  onEndReached?: () => void;
}

/** The virtualized list of a screen or a sheet. `onRefresh` enables pull to refresh. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  getItemType,
  emptyState,
  header,
  footer,
  isContiguous = false,
  onRefresh,
  onEndReached,
}: VirtualListProps<Item>) {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      renderItem={({ item, index }) => (
        <View style={!isContiguous && styles.spacedItem}>{renderItem(item, index)}</View>
      )}
      CellRendererComponent={VirtualListCell}
      ListHeaderComponent={
        <Column gap={isContiguous ? undefined : "md"}>
          {header}
          {/* Ends a non-empty header with the column's gap. */}
          <View />
        </Column>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      // The list is not resized for the keyboard, which would otherwise cover the last items.
      keyboardDismissMode="on-drag"
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ spacedItem: { paddingBottom: SPACE.md } });
