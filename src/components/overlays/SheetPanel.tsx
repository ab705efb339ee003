import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column, Row } from "../ui/Flex";
import { GuardedPressable } from "../ui/GuardedPressable";
import { SurfaceContext } from "../ui/SurfaceContext";
import { Text } from "../ui/Text";
import { TextButton, type TextButtonProps } from "../ui/TextButton";
import { SheetScrollView } from "./SheetScrollView";

const CLOSE_DRAG_DISTANCE = 100;
const CLOSE_DRAG_VELOCITY = 900;

export interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** A text button beside the title. */
  action?: TextButtonProps;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` is a VirtualList, which scrolls itself and needs the full height. */
  hasVirtualList?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  action,
  footer,
  hasVirtualList,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, { duration: DURATION_MS.sheet }));
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACE.sm)
    .onUpdate((event) => {
      dragDistance.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      dragDistance.set(withTiming(0));
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY)
        scheduleOnRN(onClose);
    });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACE.xxl * 2 }]}
    >
      <Animated.View style={[styles.backdrop, fadeStyle]}>
        <GuardedPressable
          aria-label={t("common.close")}
          onPress={onClose}
          style={styles.container}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          hasVirtualList && styles.fullHeight,
          !isOpen && styles.closing,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row gap="sm" justify="space-between" style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {action && <TextButton {...action} />}
            </Row>
          </View>
        </GestureDetector>
        <SurfaceContext value>
          {hasVirtualList ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <SheetScrollView contentStyle={styles.content}>
              <Column gap="lg">{children}</Column>
            </SheetScrollView>
          )}
          {Boolean(footer) && (
            <Column gap="sm" style={styles.content}>
              {footer}
            </Column>
          )}
        </SurfaceContext>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: "flex-end" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  panel: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  closing: { pointerEvents: "none" },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { minHeight: 44, paddingHorizontal: SPACE.xl },
  content: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  // A VirtualList has a screen's margin of its own.
  list: { flex: 1, paddingHorizontal: SPACE.xl - SPACE.lg },
}));
