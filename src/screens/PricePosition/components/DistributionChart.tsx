import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { Schemas } from "../../../api/types";
import { AnimatedBar } from "../../../components/charts/AnimatedBar";
import { Column, Row } from "../../../components/ui/Flex";
import { Text, type TextProps } from "../../../components/ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";
import { describeHistogram, formatBinRange } from "../../../utils/listing/pricePosition";
import { formatCompactMoney } from "../../../utils/money";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const BAR_LABELS_HEIGHT = 40;
const PLOT_HEIGHT = MAX_BAR_HEIGHT + BAR_LABELS_HEIGHT;
/** The share of its column that a bar fills. */
const BAR_WIDTH_RATIO = 0.86;

/** Opaque, so that it stays legible over the average line. */
function ChartLabel(props: Pick<TextProps, "color" | "children">) {
  const { surface } = useColors();
  return (
    <Text
      variant="tag"
      color="textMuted"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={{ backgroundColor: surface }}
      {...props}
    />
  );
}

export function DistributionChart({ prices }: { prices: Schemas["NeighborhoodPrices"] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { histogram, averageKRW, level } = prices;
  const { startKRW, binWidthKRW, counts, ownBinIndex } = histogram;
  const columnPercent = 100 / counts.length;
  const averagePercent = ((averageKRW - startKRW) / binWidthKRW) * columnPercent;
  const getBarHeight = (count: number) =>
    MIN_BAR_HEIGHT + (count / Math.max(...counts)) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);

  return (
    <Column accessible role="img" aria-label={describeHistogram(histogram)} gap="xs">
      {/* The spacers keep the label above the line and inside the card. */}
      <Row>
        <View style={{ flexGrow: averagePercent }} />
        <ChartLabel color="accentText">{t(`pricePosition.chart.average.${level}`)}</ChartLabel>
        <View style={{ flexGrow: 100 - averagePercent }} />
      </Row>
      <View>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {counts.map((count, binIndex) => (
            <AnimatedBar
              key={binIndex}
              x={`${columnPercent * (binIndex + (1 - BAR_WIDTH_RATIO) / 2)}%`}
              width={`${columnPercent * BAR_WIDTH_RATIO}%`}
              baselineY={PLOT_HEIGHT}
              height={getBarHeight(count)}
              color={binIndex === ownBinIndex ? colors.primary : colors.primarySoft}
            />
          ))}
          <Line
            x1={`${averagePercent}%`}
            x2={`${averagePercent}%`}
            y1={0}
            y2={PLOT_HEIGHT}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        </Svg>
        <Row align="flex-end" style={StyleSheet.absoluteFill}>
          {counts.map((count, binIndex) => (
            <Column key={binIndex} fill style={{ paddingBottom: getBarHeight(count) }}>
              <Column align="center" style={styles.barLabels}>
                {binIndex === ownBinIndex && (
                  <ChartLabel color="primaryText">{t("pricePosition.chart.own")}</ChartLabel>
                )}
                {count > 0 && <ChartLabel>{count}</ChartLabel>}
              </Column>
            </Column>
          ))}
        </Row>
      </View>
      <Row gap="sm" justify="space-between">
        <ChartLabel>{formatBinRange(histogram, 0, formatCompactMoney)}</ChartLabel>
        <ChartLabel>{t("pricePosition.chart.title")}</ChartLabel>
        <ChartLabel>{formatBinRange(histogram, counts.length - 1, formatCompactMoney)}</ChartLabel>
      </Row>
    </Column>
  );
}

// A label can be wider than its column on a narrow phone.
const styles = StyleSheet.create({ barLabels: { marginHorizontal: -8, marginBottom: 2 } });
