import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { FullScreen } from "../../components/safety/FullScreen";
import { Row } from "../../components/ui/Flex";
import { FULL_SCREEN_COLORS, SPACE } from "../../constants/theme";
import { useSoundLoop } from "../../hooks/device/useSoundLoop";
import type { ScreenProps } from "../../types/navigation";
import { useDeviceServices } from "../../services/DeviceServices";
import { CallButton } from "./components/CallButton";
import { CallControls } from "./components/CallControls";
import { CallerHeader } from "./components/CallerHeader";

export function IncomingCallScreen({ navigation, route }: ScreenProps<"IncomingCall">) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const { callerName } = route.params;
  const [isRinging, setIsRinging] = useState(true);
  useSoundLoop("ringtone", callerName, isRinging);
  useEffect(() => haptics.play(isRinging ? "success" : "selection"), [haptics, isRinging]);

  return (
    <FullScreen
      gradient={FULL_SCREEN_COLORS.callGradient}
      footer={
        <Row justify={isRinging ? "space-between" : "center"} style={styles.buttons}>
          <CallButton
            variant="end"
            icon="call"
            label={t(isRinging ? "safety.call.decline" : "safety.call.end")}
            onPress={() => navigation.goBack()}
          />
          {isRinging && (
            <CallButton
              variant="accept"
              icon="call"
              label={t("safety.call.accept")}
              onPress={() => setIsRinging(false)}
            />
          )}
        </Row>
      }
    >
      <CallerHeader callerName={callerName} isRinging={isRinging} />
      {!isRinging && <CallControls />}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    // Samsung's dialer has Accept on the left, and the iPhone's has it on the right.
    flexDirection: Platform.OS === "android" ? "row-reverse" : "row",
    paddingHorizontal: SPACE.xxl,
    paddingBottom: SPACE.xxl,
  },
});
