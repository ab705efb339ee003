import { focusManager, noop, onlineManager } from "@tanstack/react-query";
import {
  createFamilyScheduleQuery,
  createFamilyTuitionQuery,
  createHouseholdQuery,
} from "../cache/familyQueries";
import { queryClient } from "../cache/queryClient";
import { getValidSession, useSessionStore } from "../state/session";

/**
 * Caches My Family for offline use before it is opened, also in the academy mode, which an adult
 * can leave offline. Returns the stop function.
 */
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
  if (!session || session.role === "student") return;
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
  queryClient.query(createHouseholdQuery(session.userId)).catch(noop);
  queryClient.query(createFamilyScheduleQuery(session.userId)).catch(noop);
  queryClient.query(createFamilyTuitionQuery(session.userId)).catch(noop);
}
