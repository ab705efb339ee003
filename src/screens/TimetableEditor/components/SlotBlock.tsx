import { StyleSheet, type ViewStyle } from "react-native";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADIUS, type Tone } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";

interface SlotBlockProps {
  /** Null draws a solid bar, for a block that is too narrow for text. */
  label: string | null;
  tone: Tone;
  frame: Pick<ViewStyle, "top" | "left" | "width" | "height">;
  onPress: () => void;
}

export function SlotBlock({ label, tone, frame, onPress }: SlotBlockProps) {
  const colors = useColors();
  const backgroundColor = label === null ? colors[`${tone}Text`] : colors[`${tone}Soft`];

  return (
    <Touchable
      onPress={onPress}
      style={[styles.block, frame, { backgroundColor, borderColor: colors.surface }]}
    >
      <Text variant="tag" color={`${tone}Text`} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    minWidth: 0,
    minHeight: 0,
    justifyContent: "flex-start",
    overflow: "hidden",
    padding: 2,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
  },
});
