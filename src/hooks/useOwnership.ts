import { useQuery } from "@tanstack/react-query";
import { getOwnership } from "../api/verification";
import { useAccountKey } from "../cache/queryKeys";

const PENDING_POLL_INTERVAL_MS = 30_000;

/** The director's verified academy, or else the state of their claim. */
export function useOwnership() {
  return useQuery({
    queryKey: useAccountKey("ownership"),
    queryFn: ({ signal }) => getOwnership({ signal }),
    refetchInterval: ({ state }) =>
      state.data?.verification?.status === "pending" && PENDING_POLL_INTERVAL_MS,
    meta: { isCachedOffline: true },
  });
}
