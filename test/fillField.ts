import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the text input with `label`, then replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
