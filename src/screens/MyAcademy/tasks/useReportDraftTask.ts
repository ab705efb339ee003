import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { INBOX_KIND_TILES } from "../../../constants/inbox";
import { useReportDraftCounts } from "../../../hooks/api/useReports";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { formatDate } from "../../../utils/dates";
import type { DirectorTask } from "./directorTask";

/** The unsent drafts of the latest month that has any. */
export function useReportDraftTask(): DirectorTask | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const latestDrafts = useReportDraftCounts().data?.items[0];
  if (!hasPermission("sendReports") || !latestDrafts) return null;

  const { period, draftCount } = latestDrafts;
  return {
    ...INBOX_KIND_TILES.report,
    title: t("reports.task.title", { count: draftCount }),
    caption: t("reports.task.caption", { month: formatDate(period, "month") }),
    onPress: () => navigation.navigate("ReportList", { period }),
  };
}
