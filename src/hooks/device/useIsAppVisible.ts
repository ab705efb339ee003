import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

export function useIsAppVisible(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
