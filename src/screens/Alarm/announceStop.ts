import { t } from "i18next";
import { declareSafe, useAlarmStore } from "../../state/alarm";
import { showDialog } from "../../state/dialog";
import { showSuccessToast } from "../../state/toast";
import { isAlertPending } from "../../utils/alarmAlert";

/** Shows what the guardians will receive, and offers "I'm safe". Call it before `endAlarm`. */
export async function announceStop(): Promise<void> {
  const { countdownStartedAtMs, alert } = useAlarmStore.getState();
  if (countdownStartedAtMs !== null) {
    showSuccessToast(t("alarm.cancelled"));
    return;
  }
  if (!alert || alert.delivery === "unpaired" || alert.delivery === "refused") return;

  const isSafe = await showDialog({
    title: t("alarm.safeDialog.title"),
    message: t(isAlertPending(alert) ? "alarm.safeDialog.pending" : "alarm.safeDialog.message"),
    confirmLabel: t("alarm.safe"),
    cancelLabel: t("alarm.safeDialog.later"),
  });
  if (isSafe) declareSafe();
}
