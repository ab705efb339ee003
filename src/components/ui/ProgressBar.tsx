import { View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";

/** Illustrates a figure that is also shown as text. */
export function ProgressBar({ percent }: { percent: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.neutralSoft },
  bar: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
