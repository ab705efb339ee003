import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { getNextKind } from "../../../utils/attendance/presence";
import { MascotCard } from "./MascotCard";

export function ScanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { childDays } = useTodayAttendance();
  const isAtAcademy = childDays?.some(({ events }) => getNextKind(events) === "out");

  return (
    <MascotCard
      title={t(isAtAcademy ? "studentHome.departurePrompt" : "studentHome.arrivalPrompt")}
      action={{
        icon: "scan",
        label: t("studentHome.scan"),
        disabled: !isOnline,
        onPress: () => navigation.navigate("AttendanceScan"),
      }}
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message={t("attendance.scan.offline.title")}
          caption={t("attendance.scan.offline.message")}
        />
      )}
    </MascotCard>
  );
}
