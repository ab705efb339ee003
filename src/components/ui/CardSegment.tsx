import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { SurfaceContext } from "./SurfaceContext";

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** The background of one row in a virtualized list. Adjacent segments join into one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <SurfaceContext value>{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACE.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
