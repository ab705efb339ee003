import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, Text, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { FOCUSED_INPUT_MARGIN } from "../../constants/theme";
import { SheetScrollView } from "./SheetScrollView";

const VIEWPORT_HEIGHT = 200;
const INPUT_HEIGHT = 48;

function showKeyboard({ inputTop }) {
  render(
    <SheetScrollView contentStyle={null}>
      <Text>Content</Text>
    </SheetScrollView>,
  );
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  });
  fireEvent(screen.getByText("Content"), "layout", {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  const [, listener] = jest.mocked(KeyboardEvents.addListener).mock.lastCall;
  listener();
}

describe("SheetScrollView", () => {
  it("scrolls to a focused input that the keyboard has moved out of view", () => {
    showKeyboard({ inputTop: 400 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
      y: 400 + INPUT_HEIGHT + FOCUSED_INPUT_MARGIN - VIEWPORT_HEIGHT,
    });
  });

  it("does not scroll while the focused input is visible", () => {
    showKeyboard({ inputTop: 20 });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
