import { useMutation, useQuery } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { getOwnership, submitVerification, withdrawVerification } from "../../api/verification";
import { invalidateQueries, queryClient } from "../../cache/queryClient";
import { createAccountKey, useAccountKey } from "../../cache/queryKeys";
import { POST_QUERIES, PUBLIC_LISTING_QUERIES } from "../../cache/queryNames";
import { getStoredAcademy, setStoredAcademy } from "../../state/ownedAcademy";
import { useSession } from "../../state/session";

const PENDING_POLLING_INTERVAL_MS = 30_000;

/** The director's verified academy, or else the state of their verification. */
export function useOwnership() {
  const userId = useSession()?.userId ?? null;
  return useQuery({
    queryKey: useAccountKey("ownership"),
    async queryFn({ signal }) {
      const ownership = await getOwnership({ signal });
      setStoredAcademy(userId, ownership.academy);
      return ownership;
    },
    initialData(): Schemas["Ownership"] | undefined {
      const academy = getStoredAcademy(userId);
      return academy ? { academy, verification: null } : undefined;
    },
    // Marks the stored academy as stale, so it is checked in parallel with the screen's requests.
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data?.verification?.status === "pending" && PENDING_POLLING_INTERVAL_MS,
    meta: { isCachedOffline: true },
  });
}

/** Caches the academy of a sign-in response, because an owner's requests all need its id. */
export function cacheOwnedAcademy(userId: string, academy: Schemas["OwnedAcademy"]): void {
  const queryKey = createAccountKey(userId, "ownership");
  queryClient.setQueryData<Schemas["Ownership"]>(queryKey, { academy, verification: null });
  setStoredAcademy(userId, academy);
}

/** Resolves after the ownership is fetched again, so My Academy never shows the earlier state. */
export function useSubmitVerification() {
  return useMutation({
    mutationFn: submitVerification,
    onSuccess: () => invalidateQueries(["ownership"]),
    meta: { invalidates: [...PUBLIC_LISTING_QUERIES, ...POST_QUERIES] },
  });
}

export function useWithdrawVerification() {
  return useMutation({ mutationFn: withdrawVerification, meta: { invalidates: ["ownership"] } });
}
