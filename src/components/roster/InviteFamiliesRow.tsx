import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import type { Roster } from "../../types/roster";
import { LinkRow } from "../ui/LinkRow";

export function InviteFamiliesRow({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCurrentAcademy().hasPermission("manageRoster")) return null;

  const count = roster.entries.filter(
    ({ status, isLinked }) => status === "active" && !isLinked,
  ).length;
  return (
    <LinkRow
      icon="mail-open-outline"
      label={count > 0 ? t("familyInvites.entry", { count }) : t("familyInvites.title")}
      onPress={() => navigation.navigate("FamilyInvites")}
    />
  );
}
