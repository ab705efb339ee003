import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "../../../components/ui/Flex";
import { SPACE } from "../../../constants/theme";
import { CallButton } from "./CallButton";

const CONTROLS = [
  { name: "record", icon: "recording" },
  { name: "video", icon: "videocam" },
  { name: "bluetooth", icon: "bluetooth" },
  { name: "speaker", icon: "volume-high" },
  { name: "mute", icon: "mic-off" },
  { name: "keypad", icon: "keypad" },
] as const;

function CallControl({ name, icon }: (typeof CONTROLS)[number]) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useState(false);
  return (
    <CallButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? "on" : "off"}
      icon={icon}
      label={t(`safety.call.controls.${name}`)}
      onPress={() => setIsOn(!isOn)}
      style={styles.control}
    />
  );
}

/** Imitates a dialer's controls. They change only their own appearance. */
export function CallControls() {
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {CONTROLS.map((control) => (
        <CallControl key={control.name} {...control} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACE.lg, paddingBottom: SPACE.xxl },
  control: { width: "33.3%" },
});
