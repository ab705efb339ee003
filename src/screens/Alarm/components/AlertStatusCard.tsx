import Ionicons from "@expo/vector-icons/Ionicons";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FullScreenText } from "../../../components/safety/FullScreen";
import { Column, Row } from "../../../components/ui/Flex";
import { ALERT_DELAY_SECONDS } from "../../../constants/safety";
import { FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";
import { useAlarmReceipt } from "../../../hooks/api/useAlarm";
import { useProfile } from "../../../hooks/api/useProfile";
import { useElapsedSeconds } from "../../../hooks/time/useElapsedSeconds";
import { useOwnShareStatus } from "../../../hooks/useOwnShareStatus";
import { useAlarmStore } from "../../../state/alarm";
import { useSessionStore } from "../../../state/session";
import type { IconName } from "../../../types/icons";
import { getAlertStatus, type AlertStatus } from "../../../utils/alarmAlert";

type CardStatus = AlertStatus | "countdown";

const ICONS: Record<CardStatus, IconName> = {
  countdown: "timer-outline",
  sending: "hourglass",
  retrying: "cloud-offline",
  accepted: "hourglass",
  sent: "paper-plane",
  opened: "checkmark-circle",
  unpaired: "alert-circle",
  refused: "alert-circle",
};

export function AlertStatusCard() {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const hasNoGuardian = useProfile().data?.guardians.length === 0;
  // A stopped alert belongs to an earlier alarm.
  const alert = useAlarmStore((state) => (state.alert?.stop ? null : state.alert));
  const receipt = useAlarmReceipt(alert);
  const shareStatus = useOwnShareStatus();
  const seconds = Math.max(1, ALERT_DELAY_SECONDS - useElapsedSeconds());

  function getCardStatus(): CardStatus {
    if (alert) return getAlertStatus(alert, receipt);
    if (hasExpired) return "refused";
    return hasNoGuardian ? "unpaired" : "countdown";
  }
  const status = getCardStatus();

  return (
    <Row role="status" aria-live="polite" gap="md" justify="center" style={styles.card}>
      <Ionicons aria-hidden name={ICONS[status]} size={24} color={FULL_SCREEN_COLORS.text} />
      <Column style={styles.text}>
        <FullScreenText weight="semiBold" align={undefined} isTabular>
          {t(`alarm.status.${status}`, { seconds, name: receipt?.openerName })}
        </FullScreenText>
        {alert?.delivery === "accepted" && (
          <FullScreenText variant="caption" align={undefined}>
            {t(`alarm.position.${shareStatus ?? "notShared"}`)}
          </FullScreenText>
        )}
      </Column>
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
  text: { flexShrink: 1 },
});
