import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { NetworkError } from "../../api/errors";
import { Button } from "./Button";

describe("Button", () => {
  it("ignores a second press while the action is pending", async () => {
    const onPress = jest.fn(() => new Promise(() => undefined));
    await renderScreen(() => <Button label="Send" onPress={onPress} />);

    fireEvent.press(screen.getByText("Send"));
    fireEvent.press(screen.getByText("Send"));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("shows a toast when the action rejects", async () => {
    await renderScreen(() => (
      <Button label="Send" onPress={() => Promise.reject(new NetworkError())} />
    ));

    fireEvent.press(screen.getByText("Send"));

    expect(await screen.findByText("We couldn't reach the server. Try again.")).toBeOnTheScreen();
  });
});
