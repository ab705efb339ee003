import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SPACE } from "../../constants/theme";
import type { Action } from "../../hooks/useAction";
import { useScrollProps } from "./useScrollProps";

/** Room between the keyboard and the focused field for its error and the screen's footer. */
const KEYBOARD_OFFSET = 120;

interface ScrollContentProps {
  onRefresh?: Action;
  children: ReactNode;
}

/** A screen's scrolling column. It keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md } });
