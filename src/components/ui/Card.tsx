import { RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column, type FlexProps } from "./Flex";
import { SurfaceContext } from "./SurfaceContext";

interface CardProps extends FlexProps {
  /** `hero` holds a screen's large figure; `list` holds ListRows, which have their own padding. */
  variant?: "plain" | "hero" | "list";
}

export function Card({ variant = "plain", style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <SurfaceContext value>
      <Column style={[styles.card, styles[variant], style]} {...props} />
    </SurfaceContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  plain: { padding: SPACE.lg },
  hero: { padding: SPACE.xl, borderRadius: RADIUS.hero },
  list: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
}));
