import type { ComponentType } from "react";
import { OWNED_ACADEMY } from "../dev/fakeApi/routes/director";
import { cacheOwnedAcademy } from "../src/hooks/api/useOwnership";
import { renderOwnerLayout } from "../src/navigation/OwnerLayout";
import { renderScreen } from "./renderScreen";
import { signInAs } from "./testEnvironment";

/** `renderScreen` for a screen that calls useOwnedAcademy, signed in as the owner. */
export function renderOwnerScreen(Screen: ComponentType, params?: object) {
  cacheOwnedAcademy(signInAs("director").userId, OWNED_ACADEMY);
  return renderScreen((props) => renderOwnerLayout({ children: <Screen {...props} /> }), params);
}
