import { ScrollView, StyleSheet, type ViewProps } from "react-native";
import { SPACE } from "../../constants/theme";
import { Row } from "./Flex";

interface ChipRowProps extends Pick<ViewProps, "children" | "role" | "aria-label"> {
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable, ...props }: ChipRowProps) {
  if (!isScrollable) return <Row wrap style={styles.chips} {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, styles.scrollContent]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACE.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollContent: { paddingHorizontal: SPACE.lg },
});
