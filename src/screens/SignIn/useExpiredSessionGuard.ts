import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showDialog } from "../../state/dialog";
import { setSession, useSessionStore } from "../../state/session";

/** Leaving sign-in ends an expired session and closes its forms, so it needs confirmation. */
export function useExpiredSessionGuard(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useSessionStore((state) => state.hasExpired);

  async function confirmAndLeave() {
    const isConfirmed = await showDialog({
      title: t("signIn.leave.title"),
      message: t("signIn.leave.message"),
      confirmLabel: t("signIn.leave.action"),
      isDestructive: true,
    });
    if (isConfirmed) setSession(null);
  }

  usePreventRemove(hasExpired, ({ data }) => {
    // A change of session closes this screen before the next render updates `hasExpired`.
    if (useSessionStore.getState().hasExpired) void confirmAndLeave();
    else navigation.dispatch(data.action);
  });
}
