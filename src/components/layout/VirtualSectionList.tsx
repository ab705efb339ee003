import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { CardSegment } from "../ui/CardSegment";
import { Column } from "../ui/Flex";
import { Section, type SectionProps } from "../ui/Section";
import { VirtualList, type VirtualListProps } from "./VirtualList";

interface ListSection<Item> extends Pick<SectionProps, "title" | "action"> {
  id: string;
  items: Item[];
}

type Cell<Item> =
  | { type: "heading"; id: string; section: ListSection<Item> }
  | { type: "item"; id: string; item: Item; isFirst: boolean; isLast: boolean };

interface VirtualSectionListProps<Item> extends Pick<
  VirtualListProps<Item>,
  "header" | "emptyState" | "onRefresh"
> {
  sections: ListSection<Item>[];
  renderItem: (item: Item) => ReactElement;
}

function listCells<Item extends { id: string }>(section: ListSection<Item>): Cell<Item>[] {
  const { id, items } = section;
  if (items.length === 0) return [];
  const itemCells = items.map((item, index): Cell<Item> => ({
    type: "item",
    id: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: "heading", id, section }, ...itemCells];
}

/** A VirtualList that shows each non-empty section as a heading above one card of rows. */
export function VirtualSectionList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  ...listProps
}: VirtualSectionListProps<Item>) {
  function renderCell(cell: Cell<Item>) {
    if (cell.type === "heading") {
      return <Section title={cell.section.title} action={cell.section.action} />;
    }
    return (
      <CardSegment isFirst={cell.isFirst} isLast={cell.isLast}>
        {renderItem(cell.item)}
      </CardSegment>
    );
  }

  return (
    <VirtualList
      isContiguous
      items={sections.flatMap(listCells)}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      header={
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
