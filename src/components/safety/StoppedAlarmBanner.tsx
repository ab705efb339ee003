import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/time/useNow";
import { declareSafe, useAlarmStore } from "../../state/alarm";
import { getStopStatus } from "../../utils/alarmAlert";
import { Banner } from "../ui/Banner";
import { TextButton } from "../ui/TextButton";

const APPEARANCES = {
  alertPending: { icon: "cloud-offline", tone: "warning" },
  stopPending: { icon: "paper-plane", tone: "warning" },
  refused: { icon: "alert-circle", tone: "danger" },
  stopped: { icon: "volume-mute", tone: "primary" },
  safe: { icon: "checkmark-circle", tone: "success" },
} as const;

/** Shows a student what happens to their alert after the alarm screen has closed. */
export function StoppedAlarmBanner() {
  const { t } = useTranslation();
  const alert = useAlarmStore((state) => state.alert);
  const nowMs = useNow().getTime();
  const status = alert && getStopStatus(alert, nowMs);
  if (!status) return null;

  const { icon, tone } = APPEARANCES[status];
  const canDeclareSafe = status !== "refused" && !alert.stop?.isSafe;
  return (
    <Banner
      icon={icon}
      tone={tone}
      message={t(`alarm.afterStop.${status}.title`)}
      caption={t(`alarm.afterStop.${status}.message`)}
      action={
        canDeclareSafe && (
          <TextButton color={`${tone}Text`} label={t("alarm.safe")} onPress={declareSafe} />
        )
      }
    />
  );
}
