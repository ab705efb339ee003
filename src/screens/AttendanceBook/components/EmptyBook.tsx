import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui/EmptyState";

export function EmptyBook({ hasStudents }: { hasStudents: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasStudents) return <EmptyState title={t("attendance.book.noMatch")} />;
  return (
    <EmptyState
      title={t("attendance.book.emptyTitle")}
      message={t("attendance.book.emptyMessage")}
      action={{
        label: t("attendance.book.openRoster"),
        onPress: () => navigation.navigate("Roster"),
      }}
    />
  );
}
