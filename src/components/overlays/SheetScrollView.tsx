import { useEffect, useRef, type ReactNode } from "react";
import {
  ScrollView,
  TextInput,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { FOCUSED_INPUT_MARGIN } from "../../constants/theme";

const SCROLL_EVENT_INTERVAL_MS = 50;

/** React Native's type omits null, which it returns while no input has the focus. */
function getFocusedInput(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Scrolls to the focused input after the keyboard has shortened the sheet, which iOS does not do.
 * KeyboardAwareScrollView would reserve the keyboard's height a second time.
 */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealFocusedInput() {
      const input = getFocusedInput();
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - viewport.height);
        if (viewport.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
      });
    }
    const subscription = KeyboardEvents.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
