import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AlarmButton } from "../../../components/safety/AlarmButton";
import { Row } from "../../../components/ui/Flex";
import { POLICE_PHONE_NUMBER } from "../../../constants/safety";
import { useDeviceServices } from "../../../services/DeviceServices";

interface CallButtonsProps {
  childName: string;
  childPhone: string | null;
  screenColor: string;
}

export function CallButtons({ childName, childPhone, screenColor }: CallButtonsProps) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const hasPhone = childPhone !== null;

  return (
    <Row gap="sm" align="stretch" style={styles.row}>
      {hasPhone && (
        <AlarmButton
          variant="filled"
          screenColor={screenColor}
          label={t("alarm.guardian.callChild", { name: childName })}
          onPress={() => systemApps.openDialer(childPhone)}
          style={styles.wideButton}
        />
      )}
      <AlarmButton
        variant="outlined"
        label={hasPhone ? POLICE_PHONE_NUMBER : t("safety.callPolice")}
        aria-label={t("safety.callPolice")}
        onPress={() => systemApps.openDialer(POLICE_PHONE_NUMBER)}
        style={hasPhone ? styles.narrowButton : styles.wideButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58 },
  wideButton: { flex: 1 },
  narrowButton: { width: "32%" },
});
