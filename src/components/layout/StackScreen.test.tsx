import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { renderScreen } from "../../../test/renderScreen";
import { showSuccessToast } from "../../state/toast";
import { Toast } from "../overlays/Toast";
import { Text } from "../ui/Text";
import { ScrollContent } from "./ScrollContent";
import { StackScreen } from "./StackScreen";

describe("StackScreen", () => {
  it("keeps the focused input above a tall footer", async () => {
    await renderScreen(() => (
      <StackScreen footer={<Text>Footer</Text>}>
        <ScrollContent>
          <Text>Content</Text>
        </ScrollContent>
      </StackScreen>
    ));

    fireEvent(screen.getByText("Footer"), "layout", { nativeEvent: { layout: { height: 180 } } });

    const scrollView = screen.UNSAFE_getByType(KeyboardAwareScrollView);
    expect(scrollView.props.bottomOffset).toBeGreaterThan(180);
  });

  it("keeps a toast above a tall footer", async () => {
    await renderScreen(() => <StackScreen footer={<Text>Footer</Text>}>{null}</StackScreen>);
    fireEvent(screen.getByText("Footer"), "layout", { nativeEvent: { layout: { height: 180 } } });

    act(() => showSuccessToast("Saved"));

    const [toastView] = screen.UNSAFE_getByType(Toast).children;
    expect(StyleSheet.flatten(toastView.props.style).bottom).toBeGreaterThan(180);
  });
});
