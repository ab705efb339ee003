import { use, type ReactElement } from "react";
import { FlatList } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { FOCUSED_INPUT_MARGIN } from "../../constants/theme";
import { FooterHeightContext } from "./FooterHeightContext";
import { useScrollProps } from "./useScrollProps";

/** The visible area, and two of its heights above and below. */
const WINDOW_SIZE = 5;

interface FormListProps<Item> {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header: ReactElement;
  footer: ReactElement;
}

/**
 * A virtualized list of rows with text inputs. Unlike VirtualList, it keeps the focused row mounted
 * and above the keyboard, and never recycles an input for another item.
 */
export function FormList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
}: FormListProps<Item>) {
  const scrollProps = useScrollProps();
  const bottomOffset = use(FooterHeightContext) + FOCUSED_INPUT_MARGIN;
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      renderScrollComponent={(props) => (
        <KeyboardAwareScrollView {...props} bottomOffset={bottomOffset} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      windowSize={WINDOW_SIZE}
      // Android takes the focus from an input whose view is clipped.
      removeClippedSubviews={false}
      {...scrollProps}
    />
  );
}
