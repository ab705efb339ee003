import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AlarmButton } from "../../components/safety/AlarmButton";
import { EmergencyCallButton } from "../../components/safety/EmergencyCallButton";
import { FullScreen, FullScreenText } from "../../components/safety/FullScreen";
import { Column } from "../../components/ui/Flex";
import { POLICE_PHONE_NUMBER } from "../../constants/safety";
import { FULL_SCREEN_COLORS, MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { useFakeCall } from "../../hooks/device/useFakeCall";
import { useSoundLoop } from "../../hooks/device/useSoundLoop";
import type { ScreenProps } from "../../types/navigation";
import { useDeviceServices } from "../../services/DeviceServices";
import { endAlarm, raiseAlert } from "../../state/alarm";
import { useSession } from "../../state/session";
import { announceStop } from "./announceStop";
import { AlarmSymbol } from "./components/AlarmSymbol";
import { AlertStatusCard } from "./components/AlertStatusCard";
import { GuardianCallButtons } from "./components/GuardianCallButtons";
import { HoldToStopButton } from "./components/HoldToStopButton";
import { useAlarmCountdown } from "./useAlarmCountdown";

export function AlarmScreen({ navigation }: ScreenProps<"Alarm">) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const isStudent = useSession()?.role === "student";
  const [isSirenOn, setIsSirenOn] = useState(true);
  const isStoppedRef = useRef(false);
  const { isInterrupted } = useSoundLoop("siren", t("alarm.title"), isSirenOn);
  useAlarmCountdown();

  // A scheduled fake call would replace the siren and cover this screen.
  const handleMount = useEffectEvent(useFakeCall().clearCall);
  useEffect(() => handleMount(), []);

  // Android's back button must not stop the alarm.
  usePreventRemove(true, ({ data }) => {
    if (isStoppedRef.current) navigation.dispatch(data.action);
  });

  function stopAlarm() {
    isStoppedRef.current = true;
    setIsSirenOn(false);
    void announceStop();
    endAlarm();
    navigation.goBack();
  }

  async function callNumber(phoneNumber: string) {
    raiseAlert();
    await systemApps.openDialer(phoneNumber);
    // The other party could hear nothing over the siren.
    setIsSirenOn(false);
  }

  const sirenHint = t(isInterrupted ? "alarm.interrupted" : "alarm.volumeHint");
  return (
    <FullScreen
      gradient={FULL_SCREEN_COLORS.alarmGradient}
      footer={
        <Column gap="sm">
          <GuardianCallButtons onCall={callNumber} />
          <EmergencyCallButton
            isLarge
            variant="filled"
            label={t("safety.callPolice")}
            onPress={() => callNumber(POLICE_PHONE_NUMBER)}
          />
          <HoldToStopButton onStop={stopAlarm} />
        </Column>
      }
    >
      <Column align="center" justify="center" gap="xs" style={{ flexGrow: 1 }}>
        <AlarmSymbol isSounding={isSirenOn && !isInterrupted} />
        <FullScreenText
          role="heading"
          variant="figure"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t("alarm.heading")}
        </FullScreenText>
        <FullScreenText variant="secondary">
          {isSirenOn ? sirenHint : t("alarm.paused")}
        </FullScreenText>
      </Column>
      {isStudent && <AlertStatusCard />}
      {!isSirenOn && (
        <AlarmButton
          icon="volume-high"
          variant="outlined"
          label={t("alarm.resume")}
          onPress={() => setIsSirenOn(true)}
        />
      )}
    </FullScreen>
  );
}
