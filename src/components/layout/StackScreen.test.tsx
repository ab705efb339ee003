import { fireEvent, screen } from "@testing-library/react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { renderScreen } from "../../../test/renderScreen";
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
});
