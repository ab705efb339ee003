import { focusManager, noop, onlineManager } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";
import {
  createFamilyScheduleQuery,
  createFamilyTuitionQuery,
  createHouseholdQuery,
  createRefundEstimatesQuery,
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
    // The response covers the next 14 days, and its screen fetches it again when it opens.
    queryClient.query({ ...createRefundEstimatesQuery(userId), staleTime: millisecondsInDay }),
  ]);
}
