import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AlarmButton } from "../../../components/safety/AlarmButton";
import { EmergencyCallButton } from "../../../components/safety/EmergencyCallButton";
import { Row } from "../../../components/ui/Flex";
import { POLICE_PHONE_NUMBER } from "../../../constants/safety";
import { useDeviceServices } from "../../../services/DeviceServices";

interface CallButtonsProps {
  childName: string;
  childPhone: string | null;
  screenColor: string;
  /** False until the child's record has loaded. */
  canAddPhone: boolean;
  onAddPhone: () => void;
}

/** Has two buttons in every state, so that a response never moves 112 under the finger. */
export function CallButtons({
  childName,
  childPhone,
  screenColor,
  canAddPhone,
  onAddPhone,
}: CallButtonsProps) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();

  return (
    <Row gap="sm" align="stretch" style={styles.row}>
      {childPhone === null ? (
        <AlarmButton
          icon="add"
          label={t("alarm.childPhone.add")}
          disabled={!canAddPhone}
          onPress={onAddPhone}
          style={styles.childButton}
        />
      ) : (
        <EmergencyCallButton
          variant="filled"
          screenColor={screenColor}
          label={t("alarm.guardian.callChild", { name: childName })}
          onPress={() => systemApps.openDialer(childPhone)}
          style={styles.childButton}
        />
      )}
      <EmergencyCallButton
        variant="outlined"
        label={POLICE_PHONE_NUMBER}
        aria-label={t("safety.callPolice")}
        onPress={() => systemApps.openDialer(POLICE_PHONE_NUMBER)}
        style={styles.policeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58 },
  childButton: { flex: 1 },
  policeButton: { width: "32%" },
});
