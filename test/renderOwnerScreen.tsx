import type { ComponentType } from "react";
import { renderOwnerLayout } from "../src/navigation/OwnerLayout";
import { renderScreen } from "./renderScreen";
import { signInAs } from "./testEnvironment";

/** `renderScreen` for a screen that calls useOwnedAcademy, signed in as the owner. */
export function renderOwnerScreen(Screen: ComponentType, params?: object) {
  signInAs("director");
  return renderScreen((props) => renderOwnerLayout({ children: <Screen {...props} /> }), params);
}
