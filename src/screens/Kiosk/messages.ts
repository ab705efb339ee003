import { t } from "i18next";
import { getErrorMessage, hasErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import type { Tone } from "../../constants/theme";
import type { IconName } from "../../types/icons";
import { formatInstant } from "../../utils/dates";

export interface KioskMessage {
  tone: Tone;
  icon: IconName;
  text: string;
}

export function describeCheckIn(
  { kind, at, isDuplicate }: Schemas["KioskCheckIn"],
  name: string,
): KioskMessage {
  return {
    tone: kind === "in" ? "success" : "primary",
    icon: kind === "in" ? "checkmark-circle" : "home",
    text: t(`kiosk.${isDuplicate ? "duplicate" : "recorded"}.${kind}`, {
      name,
      time: formatInstant(at, "time"),
    }),
  };
}

export function describeFailure(error: unknown): KioskMessage {
  const text = hasErrorCode(error, "unknownAttendanceNumber")
    ? getErrorMessage(error)
    : t("kiosk.failed");
  return { tone: "danger", icon: "alert-circle", text };
}

/** Returns why the keypad is disabled, or null when it is not. */
export function describeInterruption(isOnline: boolean, pauseSeconds: number): KioskMessage | null {
  if (!isOnline) return { tone: "warning", icon: "cloud-offline", text: t("kiosk.offline") };
  if (pauseSeconds === 0) return null;
  return { tone: "warning", icon: "hourglass", text: t("kiosk.paused", { seconds: pauseSeconds }) };
}
