import { use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { FOCUSED_INPUT_MARGIN, SPACE } from "../../constants/theme";
import type { Action } from "../../hooks/useAction";
import { FooterHeightContext } from "./FooterHeightContext";
import { useScrollProps } from "./useScrollProps";

interface ScrollContentProps {
  onRefresh?: Action;
  children: ReactNode;
}

/** A screen's scrolling column. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md } });
