import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "./Flex";
import { TextButton } from "./TextButton";

interface ExpandableListProps<Item> {
  items: Item[];
  pageSize: number;
  /** Returns an element with a key. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Shows `pageSize` more items on each press, inside a scroll view that cannot virtualize them. */
export function ExpandableList<Item>({ items, pageSize, renderItem }: ExpandableListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <Column>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <TextButton
          label={t("common.showMore")}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </Column>
  );
}
