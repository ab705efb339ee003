import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Banner } from "../../../components/ui/Banner";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { getNextKind, getSessionPresence } from "../../../utils/attendance/presence";
import { MascotCard } from "./MascotCard";

function getPromptName(childDays: Schemas["ChildAttendanceDay"][]) {
  if (childDays.some(({ events }) => getNextKind(events) === "out")) return "departurePrompt";
  const hasLeft = childDays.some(({ events }) => events.length > 0);
  const isExpected = childDays
    .flatMap(({ classSessions }) => classSessions.map(getSessionPresence))
    .some((presence) => ["upcoming", "notArrived"].includes(presence));
  return hasLeft && !isExpected ? "farewell" : "arrivalPrompt";
}

export function ScanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { childDays = [] } = useTodayAttendance();

  return (
    <MascotCard
      title={t(`studentHome.${getPromptName(childDays)}`)}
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
