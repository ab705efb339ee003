import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { useAction, type Action } from "../../hooks/useAction";
import { GuardedPressable, type GuardedPressableProps } from "./GuardedPressable";

export interface TouchableProps extends Omit<GuardedPressableProps, "onPress" | "style"> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, dimmed while pressed, and run through useAction. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const { runAction } = useAction(onPress);
  return (
    <GuardedPressable
      onPress={runAction}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
