import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { Text } from "../ui/Text";
import { Sheet } from "./Sheet";

function SheetSequence({ isDirty = false }) {
  const [openIndex, setOpenIndex] = useState(0);
  return ["First", "Second"].map((title, index) => (
    <Sheet
      key={title}
      title={title}
      isOpen={openIndex === index}
      isDirty={isDirty}
      onClose={() => setOpenIndex(index + 1)}
    >
      <Text>Content</Text>
    </Sheet>
  ));
}

describe("Sheet", () => {
  it("presents a sibling only after the open sheet has closed", async () => {
    await renderScreen(() => <SheetSequence />);

    fireEvent.press(screen.getByLabelText("Close"));

    await screen.findByText("Second");
    expect(screen.queryByText("First")).toBeNull();
  });

  it("remains open with unsaved input when the user keeps editing", async () => {
    const onClose = jest.fn();
    await renderScreen(() => (
      <Sheet isOpen isDirty title="Form" onClose={onClose}>
        <Text>Content</Text>
      </Sheet>
    ));

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(onClose).not.toHaveBeenCalled();
  });

  it("closes with unsaved input when the user discards it", async () => {
    await renderScreen(() => <SheetSequence isDirty />);

    fireEvent.press(screen.getByLabelText("Close"));
    fireEvent.press(await screen.findByText("Discard"));

    await waitFor(() => expect(screen.queryAllByText("First").length).toBe(0));
  });
});
