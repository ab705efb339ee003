import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FullScreen, FullScreenText } from "../../components/safety/FullScreen";
import { Column } from "../../components/ui/Flex";
import { POLICE_PHONE_NUMBER } from "../../constants/safety";
import { FULL_SCREEN_COLORS, MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { useProfile } from "../../hooks/api/useProfile";
import { useFakeCall } from "../../hooks/device/useFakeCall";
import { useSoundLoop } from "../../hooks/device/useSoundLoop";
import type { ScreenProps } from "../../types/navigation";
import { useDeviceServices } from "../../services/DeviceServices";
import { showErrorToast, showSuccessToast } from "../../state/toast";
import { AlarmButton } from "./components/AlarmButton";
import { AlarmSymbol } from "./components/AlarmSymbol";
import { AlertStatusCard } from "./components/AlertStatusCard";
import { HoldToStopButton } from "./components/HoldToStopButton";
import { useAlarmAlert } from "./useAlarmAlert";

export function AlarmScreen({ navigation }: ScreenProps<"Alarm">) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const guardians = useProfile().data?.guardians;
  const { status, sendAlert } = useAlarmAlert();
  const [isSounding, setIsSounding] = useState(true);
  const isStoppedRef = useRef(false);
  useSoundLoop("siren", t("safety.alarm.title"), isSounding);

  // A scheduled fake call would replace the siren and cover this screen.
  const handleMount = useEffectEvent(useFakeCall().clearCall);
  useEffect(() => handleMount(), []);

  // Android's back button must not stop the alarm.
  usePreventRemove(true, ({ data }) => {
    if (isStoppedRef.current) navigation.dispatch(data.action);
  });

  function stopAlarm() {
    isStoppedRef.current = true;
    setIsSounding(false);
    if (status === "countdown") showSuccessToast(t("safety.alarm.cancelled"));
    if (status === "retrying") showErrorToast(t("safety.alarm.status.refused"));
    navigation.goBack();
  }

  async function callNumber(phoneNumber: string) {
    sendAlert();
    await systemApps.openDialer(phoneNumber);
    // The other party could hear nothing over the siren.
    setIsSounding(false);
  }

  return (
    <FullScreen
      gradient={FULL_SCREEN_COLORS.alarmGradient}
      footer={
        <>
          <AlarmButton
            isPrimary
            icon="call"
            label={t("safety.callPolice")}
            onPress={() => callNumber(POLICE_PHONE_NUMBER)}
          />
          <HoldToStopButton onStop={stopAlarm} />
        </>
      }
    >
      <Column align="center" justify="center" gap="xs" style={{ flexGrow: 1 }}>
        <AlarmSymbol isSounding={isSounding} />
        <FullScreenText
          role="heading"
          variant="figure"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t("safety.alarm.heading")}
        </FullScreenText>
        <FullScreenText variant="secondary">
          {t(isSounding ? "safety.alarm.volumeHint" : "safety.alarm.paused")}
        </FullScreenText>
      </Column>
      {status && (
        <AlertStatusCard
          status={status === "countdown" && guardians?.length === 0 ? "unpaired" : status}
        />
      )}
      {!isSounding && (
        <AlarmButton
          icon="volume-high"
          label={t("safety.alarm.resume")}
          onPress={() => setIsSounding(true)}
        />
      )}
      {guardians?.map(
        ({ id, displayName, phone }) =>
          phone !== null && (
            <AlarmButton
              key={id}
              icon="call"
              label={t("safety.alarm.callGuardian", { name: displayName })}
              onPress={() => callNumber(phone)}
            />
          ),
      )}
    </FullScreen>
  );
}
