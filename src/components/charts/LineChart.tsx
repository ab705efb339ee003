import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { MAX_COMPACT_FONT_SCALE, SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";

const PLOT_HEIGHT = 120;
/** Leaves room for the value above the highest point. */
const TOP_Y = 30;
const BOTTOM_Y = 104;
/** Keeps a change of a few units from filling the whole height. */
const MIN_VALUE_RANGE = 20;

interface LinePoint {
  key: string;
  value: number;
  label: string;
}

interface LineChartProps {
  /** The text alternative, read by screen readers. */
  description: string;
  points: LinePoint[];
  highlightedKey: string;
}

export function LineChart({ description, points, highlightedKey }: LineChartProps) {
  const colors = useColors();
  const values = points.map(({ value }) => value);
  const maxValue = Math.max(...values);
  const valueRange = Math.max(MIN_VALUE_RANGE, maxValue - Math.min(...values));
  const marks = points.map((point, index) => ({
    ...point,
    x: `${(100 * (index + 0.5)) / points.length}%`,
    y: TOP_Y + ((maxValue - point.value) / valueRange) * (BOTTOM_Y - TOP_Y),
    isHighlighted: point.key === highlightedKey,
  }));

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width="100%" height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Line x2="100%" y1={PLOT_HEIGHT - 1} y2={PLOT_HEIGHT - 1} stroke={colors.border} />
        {marks.map(({ key, x, y }, index) => {
          const nextMark = marks[index + 1];
          return (
            nextMark && (
              <Line
                key={key}
                x1={x}
                y1={y}
                x2={nextMark.x}
                y2={nextMark.y}
                stroke={colors.primary}
                strokeWidth={2.5}
              />
            )
          );
        })}
        {marks.map(({ key, x, y, isHighlighted }) => (
          <Circle
            key={key}
            cx={x}
            cy={y}
            r={isHighlighted ? 5.5 : 4}
            fill={isHighlighted ? colors.primary : colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <Row align="flex-start">
        {marks.map(({ key, y, value, label, isHighlighted }) => (
          <Column key={key} fill gap="xs" align="center">
            <View style={[styles.plot, { paddingBottom: PLOT_HEIGHT - y + SPACE.sm }]}>
              <Text
                variant="tag"
                color={isHighlighted ? "text" : "primaryText"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {value}
              </Text>
            </View>
            <Text
              variant="tag"
              weight={isHighlighted ? "bold" : "regular"}
              color={isHighlighted ? "text" : "textMuted"}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT, justifyContent: "flex-end" } });
