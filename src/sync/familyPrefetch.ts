import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  createFamilyScheduleQuery,
  createFamilyTuitionQuery,
  createHouseholdQuery,
} from "../cache/familyQueries";
import { queryClient } from "../cache/queryClient";
import { getValidSession, useSessionStore } from "../state/session";

/** Caches a parent's dashboard before its tab is opened, for offline use. Returns the stop function. */
export function startFamilyPrefetch(): () => void {
  const unsubscribeCallbacks = [onlineManager, focusManager, useSessionStore].map((source) =>
    source.subscribe(prefetchFamily),
  );
  prefetchFamily();

  return function stopFamilyPrefetch() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}

export function prefetchFamily(): void {
  const session = getValidSession();
  if (session?.role !== "parent" || !onlineManager.isOnline() || !focusManager.isFocused()) return;
  void queryClient.prefetchQuery(createHouseholdQuery(session.userId));
  void queryClient.prefetchQuery(createFamilyScheduleQuery(session.userId));
  void queryClient.prefetchQuery(createFamilyTuitionQuery(session.userId));
}
