import { navigationRef } from "./navigationRef";

function retryAfterEvent(eventName: "ready" | "state"): void {
  const removeListener = navigationRef.addListener(eventName, () => {
    removeListener();
    openSignIn();
  });
}

/** Opens sign-in over the current screen. It never covers the alarm's call buttons. */
export function openSignIn(): void {
  if (!navigationRef.isReady()) retryAfterEvent("ready");
  else if (navigationRef.getCurrentRoute()?.name === "Alarm") retryAfterEvent("state");
  else navigationRef.navigate("SignIn");
}

/** Closes every screen above the tabs. useDiscardGuard does not block a reset. */
export function closeAccountScreens(): void {
  const state = navigationRef.current?.getRootState();
  if (!state) return;
  navigationRef.resetRoot({ ...state, index: 0, routes: state.routes.slice(0, 1) });
}
