import { useMutation, useQuery } from "@tanstack/react-query";
import { getOwnership, submitClaim, withdrawClaim } from "../../api/verification";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { useAccountKey } from "../../cache/queryKeys";

const PENDING_POLLING_INTERVAL_MS = 30_000;

/** The director's verified academy, or else the state of their claim. */
export function useOwnership() {
  return useQuery({
    queryKey: useAccountKey("ownership"),
    queryFn: ({ signal }) => getOwnership({ signal }),
    refetchInterval: ({ state }) =>
      state.data?.verification?.status === "pending" && PENDING_POLLING_INTERVAL_MS,
    meta: { isCachedOffline: true },
  });
}

/** Resolves after the ownership is fetched again, so My Academy never shows the earlier state. */
export function useSubmitClaim() {
  return useMutation({
    mutationFn: submitClaim,
    onSuccess: invalidateAccountQueries,
    meta: { changesDirectory: true },
  });
}

export function useWithdrawClaim() {
  return useMutation({ mutationFn: withdrawClaim });
}
