import { useMutation, useQuery } from "@tanstack/react-query";
import { getProfile, updateProfile } from "../api/account";
import { useAccountKey } from "../cache/queryKeys";
import { setSessionRole, useSession } from "../state/session";

/** Disabled for a guest. */
export function useProfile() {
  return useQuery({
    queryKey: useAccountKey("profile"),
    queryFn: ({ signal }) => getProfile({ signal }),
    enabled: useSession() !== null,
    meta: { isCachedOffline: true },
  });
}

export function useUpdateProfile() {
  const session = useSession();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess(_result, { role }) {
      if (session && role) setSessionRole(session.userId, role);
    },
  });
}
