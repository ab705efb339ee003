import { useMutation, useQuery } from "@tanstack/react-query";
import { listSessions, revokeSession } from "../../api/account";
import { useAccountKey } from "../../cache/queryKeys";

export function useSignedInDevices() {
  return useQuery({
    queryKey: useAccountKey("sessions"),
    queryFn: ({ signal }) => listSessions({ signal }),
    staleTime: 0,
  });
}

export function useRevokeSession() {
  return useMutation({
    mutationFn: revokeSession,
    meta: { invalidates: ["sessions", "childLinks", "members"] },
  });
}
