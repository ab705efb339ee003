import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribeToStatus = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToStatus, () => onlineManager.isOnline());
}
