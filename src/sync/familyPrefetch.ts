import { focusManager, noop, onlineManager } from "@tanstack/react-query";
import {
  createFamilyScheduleQuery,
  createFamilyTuitionQuery,
  createHouseholdQuery,
} from "../cache/familyQueries";
import { queryClient } from "../cache/queryClient";
import { getValidSession } from "../state/session";
import { subscribeToSyncTriggers } from "./subscribeToSyncTriggers";

/**
 * Caches My Family for offline use before it is opened, also in the academy mode, which an adult
 * can leave offline. Returns the stop function.
 */
export function startFamilyPrefetch(): () => void {
  prefetchFamily();
  return subscribeToSyncTriggers(prefetchFamily);
}

export function prefetchFamily(): void {
  const session = getValidSession();
  if (!session || session.role === "student") return;
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
  fetchFamily(session.userId).catch(noop);
}

async function fetchFamily(userId: string): Promise<void> {
  const { children } = await queryClient.query(createHouseholdQuery(userId));
  if (children.length === 0) return;
  await Promise.all([
    queryClient.query(createFamilyScheduleQuery(userId)),
    queryClient.query(createFamilyTuitionQuery(userId)),
  ]);
}
