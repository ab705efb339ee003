import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "../../api/types";
import { RADIUS } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Stars } from "./Stars";

const DIGIT_WIDTH = 9;

interface RatingSummaryCardProps {
  summary: Schemas["RatingSummary"];
  children?: ReactNode;
}

export function RatingSummaryCard({ summary, children }: RatingSummaryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (summary.rating === null) return null;

  const countStyle = { minWidth: String(summary.reviewCount).length * DIGIT_WIDTH };
  return (
    <Card variant="hero" gap="lg">
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="figure">{summary.rating.toFixed(1)}</Text>
          <Stars rating={summary.rating} size={17} />
          <Text variant="caption" color="textMuted">
            {t("community.reviews.count", { count: summary.reviewCount })}
          </Text>
        </Column>
        <Column fill gap="xs">
          {summary.distribution.map(({ rating, reviewCount: count }) => (
            <Row
              key={rating}
              accessible
              role="img"
              aria-label={t("community.reviews.barLabel", { rating, count })}
              gap="sm"
            >
              <Text isTabular variant="caption" color="textMuted">
                {t("community.reviews.points", { rating })}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / summary.reviewCount}%` }]} />
              </View>
              <Text isTabular variant="caption" color="textMuted" align="right" style={countStyle}>
                {count}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.neutralSoft },
  bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
