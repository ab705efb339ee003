import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { getChildLocation, listChildSafetyStatuses, requestLocationShare } from "../../api/safety";
import { useAccountKey } from "../../cache/queryKeys";

const LOCATION_POLLING_INTERVAL_MS = 5000;
const STATUS_POLLING_INTERVAL_MS = 60_000;

/** Each response is audited as a view, so this polls only while its screen is visible. */
export function useChildLocation(childId: string) {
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

/** Empty after a failed refresh, because an old status could claim that a child is still sharing. */
export function useChildSafetyStatuses() {
  const query = useQuery({
    queryKey: useAccountKey("childSafetyStatuses"),
    queryFn: ({ signal }) => listChildSafetyStatuses({ signal }),
    enabled: useIsFocused(),
    refetchInterval: STATUS_POLLING_INTERVAL_MS,
    staleTime: 0,
  });
  return query.isSuccess ? query.data.items : [];
}

export function useRequestLocationShare() {
  return useMutation({ mutationFn: requestLocationShare });
}
