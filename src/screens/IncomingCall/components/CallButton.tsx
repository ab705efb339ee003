import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { FullScreenText } from "../../../components/safety/FullScreen";
import type { IconName } from "../../../types/icons";
import { Touchable, type TouchableProps } from "../../../components/ui/Touchable";
import { FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";

interface CallButtonProps extends Omit<TouchableProps, "children"> {
  variant: "accept" | "end" | "on" | "off";
  icon: IconName;
  label: string;
}

export function CallButton({ variant, icon, label, style, ...props }: CallButtonProps) {
  const iconColor = variant === "on" ? FULL_SCREEN_COLORS.onSelected : FULL_SCREEN_COLORS.text;
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <View style={[styles.circle, styles[variant]]}>
        <Ionicons aria-hidden name={icon} size={32} color={iconColor} />
      </View>
      <FullScreenText variant="secondary">{label}</FullScreenText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", gap: SPACE.sm },
  circle: {
    width: 74,
    height: 74,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  accept: { backgroundColor: FULL_SCREEN_COLORS.acceptCall },
  end: { backgroundColor: FULL_SCREEN_COLORS.endCall, transform: [{ rotate: "135deg" }] },
  on: { backgroundColor: FULL_SCREEN_COLORS.text },
  off: { backgroundColor: FULL_SCREEN_COLORS.control },
});
