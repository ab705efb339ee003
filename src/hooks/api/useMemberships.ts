import { useMutation, useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "../../api/errors";
import type { RequestBody, Schemas } from "../../api/types";
import { listMemberships, submitVerification, withdrawVerification } from "../../api/verification";
import { invalidateQueries, queryClient } from "../../cache/queryClient";
import { createAccountKey, useAccountKey } from "../../cache/queryKeys";
import { POST_QUERIES, PUBLIC_LISTING_QUERIES } from "../../cache/queryNames";
import { getStoredMemberships, selectAcademy, setStoredMemberships } from "../../state/memberships";
import { useSession } from "../../state/session";

const PENDING_POLLING_INTERVAL_MS = 30_000;

/** The user's academies, and the state of their verification. */
export function useMemberships() {
  const session = useSession();
  const userId = session?.userId ?? null;
  return useQuery({
    queryKey: useAccountKey("memberships"),
    enabled: session !== null && session.role !== "student",
    async queryFn({ signal }) {
      const response = await listMemberships({ signal });
      setStoredMemberships(userId, response.memberships);
      return response;
    },
    initialData(): Schemas["MembershipList"] | undefined {
      const memberships = getStoredMemberships(userId);
      return memberships.length > 0 ? { memberships, verification: null } : undefined;
    },
    // Marks the stored list as stale, so it is checked in parallel with the screen's requests.
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data?.verification?.status === "pending" && PENDING_POLLING_INTERVAL_MS,
    meta: { isCachedOffline: true },
  });
}

/** Caches the memberships of a sign-in response, because a member's requests all need one. */
export function cacheMemberships(userId: string, memberships: Schemas["Membership"][]): void {
  const queryKey = createAccountKey(userId, "memberships");
  queryClient.setQueryData<Schemas["MembershipList"]>(queryKey, {
    memberships,
    verification: null,
  });
  setStoredMemberships(userId, memberships);
}

/** An attempt whose response was lost may have made the user the owner already. */
async function submitVerificationUnlessOwner(body: RequestBody<"submitVerification">) {
  try {
    await submitVerification(body);
  } catch (error) {
    if (!hasErrorCode(error, "alreadyVerified")) throw error;
  }
}

/** Resolves after the memberships are fetched again, so My Academy shows no earlier state. */
export function useSubmitVerification() {
  return useMutation({
    mutationFn: submitVerificationUnlessOwner,
    onSuccess(_result, { academyId }) {
      if (academyId) selectAcademy(academyId);
      return invalidateQueries(["memberships"]);
    },
    meta: { invalidates: [...PUBLIC_LISTING_QUERIES, ...POST_QUERIES] },
  });
}

export function useWithdrawVerification() {
  return useMutation({ mutationFn: withdrawVerification, meta: { invalidates: ["memberships"] } });
}
