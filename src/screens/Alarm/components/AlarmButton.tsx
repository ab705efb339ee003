import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import type { IconName } from "../../../types/icons";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";
import type { Action } from "../../../hooks/useAction";

interface AlarmButtonProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress: Action;
}

export function AlarmButton({ icon, label, isPrimary, onPress }: AlarmButtonProps) {
  const color = isPrimary ? FULL_SCREEN_COLORS.alarm : FULL_SCREEN_COLORS.text;
  return (
    <Touchable onPress={onPress} style={[styles.button, isPrimary && styles.primary]}>
      <Ionicons aria-hidden name={icon} size={isPrimary ? 24 : 20} color={color} />
      <Text variant={isPrimary ? "title" : "heading"} numberOfLines={2} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: FULL_SCREEN_COLORS.control,
  },
  primary: { minHeight: 64, backgroundColor: FULL_SCREEN_COLORS.text },
});
