import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { MAX_COMPACT_FONT_SCALE, RADIUS } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { AnimatedBar } from "./AnimatedBar";
import { ReferenceLine } from "./ReferenceLine";

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const VALUE_LABEL_HEIGHT = 22;
const MIN_LINE_CLEARANCE = 17;
const PLOT_HEIGHT = MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT;
/** The share of its column that a bar fills. */
const BAR_WIDTH_RATIO = 0.62;

export interface Bar {
  key: string;
  value: number;
  label: string;
  valueLabel: string;
  /** The text alternative, read by screen readers. */
  description: string;
  /** Draws the bar in the strong color up to this value. */
  highlightedValue?: number;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  /** Drawn as a dashed line. */
  referenceValue?: number;
  onPressBar: (key: string) => void;
}

export function BarChart({ label, bars, referenceValue, onPressBar }: BarChartProps) {
  const colors = useColors();
  const maxValue = Math.max(1, referenceValue ?? 0, ...bars.map((bar) => bar.value));
  const getHeight = (value: number) =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);

  /** A label sits on its bar, or on the reference line if that would cross it. */
  function getLabelOffset(value: number): number {
    const barHeight = getHeight(value);
    const lineDistance = getHeight(referenceValue ?? 0) - barHeight;
    const isCrossed = lineDistance > 0 && lineDistance < MIN_LINE_CLEARANCE;
    return isCrossed ? barHeight + lineDistance : barHeight;
  }

  function renderBar(index: number, value: number, color: string) {
    const columnPercent = 100 / bars.length;
    return (
      <AnimatedBar
        key={index}
        x={`${columnPercent * (index + (1 - BAR_WIDTH_RATIO) / 2)}%`}
        width={`${columnPercent * BAR_WIDTH_RATIO}%`}
        baselineY={PLOT_HEIGHT}
        height={getHeight(value)}
        color={color}
      />
    );
  }

  return (
    <View role="group" aria-label={label}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map(({ value }, index) => renderBar(index, value, colors.primarySoft))}
          {bars.map(({ highlightedValue }, index) =>
            highlightedValue === undefined
              ? null
              : renderBar(index, highlightedValue, colors.primary),
          )}
          {referenceValue !== undefined && (
            <ReferenceLine y={PLOT_HEIGHT - getHeight(referenceValue)} />
          )}
        </Svg>
      </View>
      <Row align="flex-start">
        {bars.map((bar) => {
          const isHighlighted = bar.highlightedValue !== undefined;
          return (
            <Touchable
              key={bar.key}
              aria-label={bar.description}
              onPress={() => onPressBar(bar.key)}
              style={styles.column}
            >
              <View style={[styles.plot, { paddingBottom: getLabelOffset(bar.value) }]}>
                <Text
                  variant="tag"
                  color={isHighlighted ? "text" : "primaryText"}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={[styles.value, { backgroundColor: colors.surface }]}
                >
                  {bar.valueLabel}
                </Text>
              </View>
              <Text
                variant="caption"
                align="center"
                weight={isHighlighted ? "bold" : "regular"}
                color={isHighlighted ? "text" : "textMuted"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {bar.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, gap: 6 },
  plot: { height: PLOT_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  value: { marginBottom: 2, paddingHorizontal: 1, borderRadius: RADIUS.tag },
});
