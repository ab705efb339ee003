import { StyleSheet, View } from "react-native";
import { RADIUS, type ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { Row } from "../ui/Flex";

interface SegmentBarProps {
  segments: { weight: number; color: ColorName }[];
}

/** A bar divided by weight. It is hidden from screen readers, so state its figures beside it. */
export function SegmentBar({ segments }: SegmentBarProps) {
  const colors = useColors();
  return (
    <Row aria-hidden style={styles.bar}>
      {segments
        .filter(({ weight }) => weight > 0)
        .map(({ weight, color }, index) => (
          <View
            key={index}
            style={[styles.segment, { flexGrow: weight, backgroundColor: colors[color] }]}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2 },
  segment: { height: 10, borderRadius: RADIUS.pill },
});
