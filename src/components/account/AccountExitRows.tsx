import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirmSignOut } from "../../hooks/api/useAccount";
import { SettingsRow } from "./SettingsRow";

/** The rows for signing out and for deleting the account. */
export function AccountExitRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSignOut = useConfirmSignOut();
  return (
    <>
      <SettingsRow
        icon="log-out"
        title={t("account.signOut.action")}
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <SettingsRow
        icon="trash"
        tone="danger"
        title={t("account.deletion.action")}
        titleColor="dangerText"
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </>
  );
}
