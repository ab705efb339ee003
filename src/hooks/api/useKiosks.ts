import { useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { hasErrorCode } from "../../api/errors";
import {
  createKiosk,
  endKioskSession,
  getKioskSession,
  listKiosks,
  previewKioskCheckIn,
  recordKioskCheckIn,
  reissueAttendanceNumber,
  revokeKiosk,
} from "../../api/kiosks";
import { invalidateQueries } from "../../cache/queryClient";
import { createAccountKey, useAccountKey } from "../../cache/queryKeys";
import { setKioskSession, useSession, type KioskSession } from "../../state/session";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { signOut } from "./useAccount";
import { useIdempotentMutation } from "./useIdempotentMutation";

const SESSION_POLLING_INTERVAL_MS = 60_000;

export function useKiosks() {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("kiosks", academyId),
    queryFn: ({ signal }) => listKiosks(academyId, { signal }),
    // Kiosks are set up and used on other devices.
    staleTime: 0,
  });
}

export function useRevokeKiosk() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (kioskId: string) => revokeKiosk(academyId, kioskId),
    meta: { invalidates: ["kiosks", "changes"] },
  });
}

export function useReissueAttendanceNumber() {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (rosterEntryId: string, options) => reissueAttendanceNumber(academyId, rosterEntryId, options),
    { invalidates: ["rosterEntry"] },
  );
}

/** Turns this device into a kiosk. Signing out erases the account's data and pending edits. */
export function useStartKiosk() {
  const academy = useCurrentAcademy();
  const session = useSession();
  // A retry after a lost response must not add a second kiosk.
  const [id] = useState(randomUUID);
  return useMutation({
    async mutationFn(name: string) {
      const { token } = await createKiosk(academy.id, { id, name });
      signOut(session);
      setKioskSession({ token, academyName: academy.name });
    },
  });
}

/** Polls, so that an idle kiosk learns of its revocation and of a new academy name. */
export function useKioskStatus({ token, academyName }: KioskSession) {
  const { data, error } = useQuery({
    queryKey: createAccountKey(null, "kioskSession", token),
    queryFn: ({ signal }) => getKioskSession({ token, signal }),
    refetchInterval: ({ state }) =>
      !hasErrorCode(state.error, "unauthenticated") && SESSION_POLLING_INTERVAL_MS,
    initialData: { academyName },
    staleTime: 0,
  });
  return { academyName: data.academyName, isRevoked: hasErrorCode(error, "unauthenticated") };
}

/** These requests are never queued: an entry that is sent later would record the wrong time. */
export function useKioskRequests({ token }: KioskSession) {
  function checkRevocation(error: Error) {
    if (hasErrorCode(error, "unauthenticated")) void invalidateQueries(["kioskSession"]);
  }

  return {
    preview: useMutation({
      mutationFn: (attendanceNumber: number) => previewKioskCheckIn(attendanceNumber, { token }),
      onError: checkRevocation,
    }),
    checkIn: useMutation({
      mutationFn: (attendanceNumber: number) => recordKioskCheckIn(attendanceNumber, { token }),
      onError: checkRevocation,
    }),
  };
}

export function useEndKiosk({ token }: KioskSession) {
  return useMutation({
    mutationFn: () => endKioskSession({ token }),
    onSuccess: () => setKioskSession(null),
  });
}
