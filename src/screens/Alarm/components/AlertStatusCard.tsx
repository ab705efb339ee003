import Ionicons from "@expo/vector-icons/Ionicons";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FullScreenText } from "../../../components/safety/FullScreen";
import { Row } from "../../../components/ui/Flex";
import type { IconName } from "../../../types/icons";
import { FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";
import { useElapsedSeconds } from "../../../hooks/time/useElapsedSeconds";
import { ALERT_DELAY_SECONDS, type AlertStatus } from "../useAlarmAlert";

const ICONS: Record<AlertStatus, IconName> = {
  countdown: "timer-outline",
  sending: "paper-plane",
  sent: "checkmark-circle",
  sentWithLocation: "checkmark-circle",
  retrying: "cloud-offline",
  unpaired: "alert-circle",
  refused: "alert-circle",
};

export function AlertStatusCard({ status }: { status: AlertStatus }) {
  const { t } = useTranslation();
  const seconds = Math.max(1, ALERT_DELAY_SECONDS - useElapsedSeconds());

  return (
    <Row role="status" aria-live="polite" gap="md" justify="center" style={styles.card}>
      <Ionicons aria-hidden name={ICONS[status]} size={24} color={FULL_SCREEN_COLORS.text} />
      <FullScreenText weight="semiBold" align={undefined} isTabular>
        {t(`safety.alarm.status.${status}`, { seconds })}
      </FullScreenText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 72,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: FULL_SCREEN_COLORS.panel,
  },
});
