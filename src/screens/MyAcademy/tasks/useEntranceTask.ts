import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAttendanceOverview } from "../../../hooks/api/useAttendanceBook";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import type { DirectorTask } from "./directorTask";

export function useEntranceTask(): DirectorTask | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const { data: overview } = useAttendanceOverview();
  if (!hasPermission("editListing") || !overview || overview.hasEntranceCode) return null;

  return {
    icon: "qr-code",
    tone: "success",
    title: t("entrance.task.title"),
    caption: t("entrance.task.caption"),
    onPress: () => navigation.navigate("EntranceCode"),
  };
}
