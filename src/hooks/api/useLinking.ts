import { useMutation, useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "../../api/errors";
import * as linkingApi from "../../api/linking";
import { useAccountKey } from "../../cache/queryKeys";
import { CHILD_LOCATION_QUERIES, FAMILY_QUERIES } from "../../cache/queryNames";
import { getValidSession, setSession } from "../../state/session";
import { loadProfile } from "../../sync/loadProfile";

const POLLING_INTERVAL_MS = 3000;

export function useChildLinks(childId: string, { isEnabled = true, isPolling = false } = {}) {
  return useQuery({
    queryKey: useAccountKey("childLinks", childId),
    queryFn: ({ signal }) => linkingApi.getChildLinks(childId, { signal }),
    enabled: isEnabled,
    refetchInterval: isPolling && POLLING_INTERVAL_MS,
    meta: { isCachedOffline: true },
  });
}

/** Also succeeds when an attempt whose response was lost has used `code`. */
async function pairStudent(code: string): Promise<void> {
  try {
    await linkingApi.pairStudent(code);
  } catch (error) {
    const isPaired =
      hasErrorCode(error, "invalidPairingCode") && (await loadProfile()).guardians.length > 0;
    if (!isPaired) throw error;
  }
}

/** Signs a guest in as the child, or pairs a student who has signed in by mail. */
export function useRedeemPairingCode() {
  return useMutation({
    async mutationFn(code: string) {
      if (getValidSession()) await pairStudent(code);
      else setSession(await linkingApi.signInWithPairingCode(code));
    },
    meta: { invalidates: FAMILY_QUERIES },
  });
}

export function useIssuePairingCode() {
  return useMutation({
    mutationFn: linkingApi.issuePairingCode,
    meta: { invalidates: ["childLinks"] },
  });
}

export function useEndOwnPairing() {
  return useMutation({
    mutationFn: linkingApi.endOwnPairing,
    meta: { invalidates: FAMILY_QUERIES },
  });
}

export function useUnpairStudent() {
  return useMutation({
    mutationFn: linkingApi.unpairStudent,
    meta: { invalidates: ["childLinks", "household", ...CHILD_LOCATION_QUERIES] },
  });
}

export function useRevokeStudentSession() {
  return useMutation({
    mutationFn: linkingApi.revokeStudentSession,
    meta: { invalidates: ["childLinks", "household", ...CHILD_LOCATION_QUERIES] },
  });
}

export function useIssueGuardianInvite() {
  return useMutation({
    mutationFn: linkingApi.issueGuardianInvite,
    meta: { invalidates: ["childLinks"] },
  });
}

export function useRevokeGuardianInvite() {
  return useMutation({
    mutationFn: linkingApi.revokeGuardianInvite,
    meta: { invalidates: ["childLinks"] },
  });
}

export function useAcceptGuardianInvite() {
  return useMutation({
    mutationFn: linkingApi.acceptGuardianInvite,
    meta: { invalidates: FAMILY_QUERIES },
  });
}

export function useRemoveGuardian() {
  return useMutation({
    mutationFn: linkingApi.removeGuardian,
    meta: { invalidates: FAMILY_QUERIES },
  });
}
