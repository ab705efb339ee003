import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSessionStore } from "../state/session";

/** Calls `listener` when the connection, the focus or the session changes. Returns the unsubscribe function. */
export function subscribeToSyncTriggers(listener: () => void): () => void {
  const unsubscribeCallbacks = [
    onlineManager.subscribe(listener),
    focusManager.subscribe(listener),
    useSessionStore.subscribe(listener),
  ];
  return function unsubscribeAll() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}
