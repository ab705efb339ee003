import { fireEventAsync, screen } from "@testing-library/react-native";
import type { Role } from "react-native";

/** Waits for the control, then presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}
