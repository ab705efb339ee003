import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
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

  it("hides that toast when the action is retried", async () => {
    const onPress = jest.fn().mockRejectedValueOnce(new NetworkError());
    await renderScreen(() => <Button label="Send" onPress={onPress} />);
    await fireEventAsync.press(screen.getByText("Send"));
    await screen.findByText(/couldn't reach/);

    await fireEventAsync.press(screen.getByText("Send"));

    expect(screen.queryByText(/couldn't reach/)).toBeNull();
  });
});
