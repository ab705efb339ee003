import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { updateProfile } from "../../api/account";
import type { RequestBody } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { POST_QUERIES } from "../../cache/queryNames";
import { setSessionRole, useSession } from "../../state/session";
import { showSuccessToast } from "../../state/toast";
import { loadProfile } from "../../sync/loadProfile";

/** Disabled for a guest. */
export function useProfile() {
  return useQuery({
    queryKey: useAccountKey("profile"),
    queryFn: ({ signal }) => loadProfile({ signal }),
    enabled: useSession() !== null,
    meta: { isCachedOffline: true },
  });
}

/** Returns the function that saves `changes` and confirms them with a toast. */
export function useSaveProfile() {
  const { t } = useTranslation();
  const session = useSession();
  const { mutateAsync } = useMutation({
    mutationFn: updateProfile,
    onSuccess(_result, { role }) {
      if (session && role) setSessionRole(session.userId, role);
    },
    meta: {
      invalidates: ["profile", "household", "childLinks", "notificationSettings", ...POST_QUERIES],
    },
  });

  return async (changes: RequestBody<"updateProfile">) => {
    await mutateAsync(changes);
    showSuccessToast(t("common.saved"));
  };
}
