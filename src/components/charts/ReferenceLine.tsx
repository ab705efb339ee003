import Svg, { Line } from "react-native-svg";
import { useColors } from "../../hooks/useColors";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";

/** A dashed line across the enclosing Svg. */
export function ReferenceLine({ y }: { y: number }) {
  const colors = useColors();
  return (
    <Line
      x1="0"
      x2="100%"
      y1={y}
      y2={y}
      stroke={colors.accent}
      strokeWidth={1.5}
      strokeDasharray="5 4"
    />
  );
}

export function LineLegend({ label }: { label: string }) {
  return (
    <Row gap="xs">
      <Column aria-hidden>
        <Svg width={14} height={4}>
          <ReferenceLine y={2} />
        </Svg>
      </Column>
      <Text variant="tag" color="accentText">
        {label}
      </Text>
    </Row>
  );
}
