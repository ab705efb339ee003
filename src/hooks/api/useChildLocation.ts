import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { getChildLocation, listChildSafetyStatuses, requestLocationShare } from "../../api/safety";
import { getUsableData } from "../../cache/getUsableData";
import { useAccountKey } from "../../cache/queryKeys";
import { getLiveMapState, getShareStatus } from "../../utils/childLocation";
import { countSeconds } from "../../utils/durations";
import { useIsOnline } from "../device/useIsOnline";
import { useNow } from "../time/useNow";

const LOCATION_POLLING_INTERVAL_MS = 5000;
const STATUS_POLLING_INTERVAL_MS = 60_000;
const STATUS_AGING_INTERVAL_MS = 10_000;

/** Each response is audited as a view, so this polls only while its screen is visible. */
function useChildLocation(childId: string) {
  return useQuery({
    queryKey: useAccountKey("childLocation", childId),
    queryFn: ({ signal }) => getChildLocation(childId, { signal }),
    enabled: useIsFocused(),
    refetchInterval: LOCATION_POLLING_INTERVAL_MS,
    staleTime: 0,
    // A position is never cached on disk, and leaves memory with its screen.
    gcTime: 0,
  });
}

/** `isDisconnected` is true while the guardian's own phone cannot reach the server. */
export function useLiveMapState(childId: string) {
  const query = useChildLocation(childId);
  const isDisconnected = !useIsOnline() || query.isRefetchError;
  const elapsedSeconds = countSeconds(query.dataUpdatedAt, useNow(1000).getTime());
  const location = getUsableData(query);
  if (!location) return { query, isDisconnected };
  return { query, isDisconnected, location, state: getLiveMapState(location, elapsedSeconds) };
}

/** `shareStatus` keeps aging when a refresh fails, and is null for a child who is not sharing. */
export function useChildSafetyStatuses() {
  const query = useQuery({
    queryKey: useAccountKey("childSafetyStatuses"),
    queryFn: ({ signal }) => listChildSafetyStatuses({ signal }),
    enabled: useIsFocused(),
    refetchInterval: STATUS_POLLING_INTERVAL_MS,
    staleTime: 0,
  });
  const nowMs = useNow(STATUS_AGING_INTERVAL_MS).getTime();
  const elapsedSeconds = countSeconds(query.dataUpdatedAt, nowMs);
  return (getUsableData(query)?.items ?? []).map(({ share, ...status }) => ({
    ...status,
    shareStatus: share && getShareStatus(share, elapsedSeconds),
  }));
}

export function useRequestLocationShare() {
  return useMutation({ mutationFn: requestLocationShare });
}
