import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { LinkRow } from "../ui/LinkRow";

export function AcceptGuardianInviteRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="key-outline"
      label={t("linking.accept.entry")}
      onPress={() => navigation.navigate("AcceptGuardianInvite")}
    />
  );
}
