import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRoster } from "../../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import type { DirectorTask } from "./directorTask";

/** Asks for the first students, and then for the first linked family. */
export function useRosterSetupTask(): DirectorTask | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const entries = useRoster().roster?.entries;
  if (!hasPermission("manageRoster")) return null;
  if (!entries || entries.some((entry) => entry.isLinked)) return null;

  const step = entries.length === 0 ? "addStudents" : "inviteGuardians";
  return {
    icon: "person-add",
    tone: "primary",
    title: t(`myAcademy.${step}.title`),
    caption: t(`myAcademy.${step}.caption`),
    onPress: () => navigation.navigate("Roster"),
  };
}
