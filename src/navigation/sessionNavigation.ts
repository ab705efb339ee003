import { isUninterruptibleScreenOpen, navigationRef } from "./navigationRef";

function retryAfterEvent(eventName: "ready" | "state"): void {
  const removeListener = navigationRef.addListener(eventName, () => {
    removeListener();
    openSignIn();
  });
}

/** Opens sign-in over the current screen, or after an uninterruptible screen has closed. */
export function openSignIn(): void {
  if (!navigationRef.isReady()) retryAfterEvent("ready");
  else if (isUninterruptibleScreenOpen()) retryAfterEvent("state");
  else navigationRef.navigate("SignIn");
}

/** Closes every screen above the tabs. useDiscardGuard does not block a reset. */
export function closeAccountScreens(): void {
  const state = navigationRef.current?.getRootState();
  if (!state) return;
  navigationRef.resetRoot({ ...state, index: 0, routes: state.routes.slice(0, 1) });
}
