import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { LinkRow } from "../ui/LinkRow";

export function AcceptRosterInviteRow({ childId }: { childId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="school-outline"
      label={t("roster.accept.entry")}
      onPress={() => navigation.navigate("AcceptRosterInvite", { childId })}
    />
  );
}
