import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/ui/Card";
import { LinkRow } from "../../../components/ui/LinkRow";
import { SPACE } from "../../../constants/theme";
import type { useChildSafetyStatuses } from "../../../hooks/api/useChildLocation";
import { listChildStatuses } from "../../../utils/attendance/presence";
import { ChildStatusRow } from "./ChildStatusRow";

interface TodayAttendanceProps {
  childDays: Schemas["ChildAttendanceDay"][];
  safetyStatuses: ReturnType<typeof useChildSafetyStatuses>;
}

export function TodayAttendance({ childDays, safetyStatuses }: TodayAttendanceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // ChildSafetyCard already has the chip of a child who is sharing or has sounded the alarm.
  const chipChildIds = safetyStatuses
    .filter(({ isPaired, shareStatus, alarmAt }) => isPaired && !shareStatus && alarmAt === null)
    .map(({ childId }) => childId);
  const statuses = listChildStatuses(childDays);
  if (statuses.length === 0) return null;

  return (
    <Card variant="list" style={styles.card}>
      {statuses.map((status) => (
        <ChildStatusRow
          key={status.day.childId}
          hasLocationChip={chipChildIds.includes(status.day.childId)}
          {...status}
        />
      ))}
      <LinkRow
        icon="hand-left-outline"
        label={t("absenceReports.form.title")}
        onPress={() => navigation.navigate("AbsenceReport")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACE.md } });
