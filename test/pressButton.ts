import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the button, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}
