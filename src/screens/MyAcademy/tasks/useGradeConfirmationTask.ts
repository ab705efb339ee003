import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRoster } from "../../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import type { DirectorTask } from "./directorTask";

/** From 1 March, asks about preschool children and graduates. */
export function useGradeConfirmationTask(): DirectorTask | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const count = useRoster().roster?.entries.filter((entry) => entry.needsGradeConfirmation).length;
  if (!count || !hasPermission("manageRoster")) return null;

  return {
    icon: "school",
    tone: "secondary",
    title: t("rosterRecord.grades.task", { count }),
    caption: t("rosterRecord.grades.caption"),
    onPress: () => navigation.navigate("RosterGrades"),
  };
}
