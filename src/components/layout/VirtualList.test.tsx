import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { View } from "react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { VirtualList } from "./VirtualList";

function FilteredList({ remainingId }) {
  const [items, setItems] = useState([{ id: "first" }, { id: "second" }]);
  return (
    <VirtualList
      items={items}
      renderItem={({ id }) => <Text>{id}</Text>}
      header={<Button label="Filter" onPress={() => setItems([{ id: remainingId }])} />}
      emptyState={<View />}
    />
  );
}

it.each([
  ["removed", "first"],
  ["moved", "second"],
])("does not throw for a late layout event of a %s row", async (_change, remainingId) => {
  await renderScreen(() => <FilteredList remainingId={remainingId} />);
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .find(({ props }) => props.index === 1).props;

  await pressButton("Filter");

  const event = { nativeEvent: { layout: { width: 1, height: 1 } } };
  expect(() => act(() => onLayout(event))).not.toThrow();
});
