import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useInquiryBoard } from "../../../hooks/api/useInquiries";
import { useNow } from "../../../hooks/time/useNow";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { formatAge } from "../../../utils/dates";
import type { DirectorTask } from "./directorTask";

export function useNewInquiriesTask(): DirectorTask | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const now = useNow();
  const column = useInquiryBoard().columns?.find(({ stage }) => stage === "new");
  if (!hasPermission("manageInquiries") || !column || column.totalCount === 0) return null;

  const oldestInquiry = column.remainingCount === 0 ? column.inquiries.at(-1) : undefined;
  return {
    icon: "chatbubbles",
    tone: "accent",
    title: t("inquiries.task.title", { count: column.totalCount }),
    caption: oldestInquiry
      ? t("inquiries.task.oldest", { age: formatAge(oldestInquiry.createdAt, now) })
      : t("inquiries.task.waiting"),
    onPress: () => navigation.navigate("InquiryBoard"),
  };
}
