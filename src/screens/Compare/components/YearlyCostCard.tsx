import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { MONTHS_PER_YEAR, type Ranking } from "../../../utils/comparison/ranking";
import { formatYearlyGap } from "../../../utils/comparison/tableText";
import { formatMoney } from "../../../utils/money";
import { BarSegment } from "./BarSegment";

export function YearlyCostCard({
  ranking,
  partialCount,
}: {
  ranking: Ranking;
  partialCount: number;
}) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="heading">
          {formatYearlyGap(ranking)}
        </Text>
        <Row aria-hidden gap="xs">
          <Icon name="ellipse" size={11} color="primary" />
          <Text variant="caption" color="textMuted">
            {t("compare.rows.fee")}
          </Text>
          <Icon name="ellipse" size={11} color="accent" />
          <Text variant="caption" color="textMuted">
            {t("compare.yearly.extras")}
          </Text>
        </Row>
      </Row>
      {ranking.columns.map(({ entry, academyName, cost }) => (
        <Column key={entry.academyId} accessible gap="xs">
          <Row gap="md">
            <Column fill>
              <Text variant="caption" numberOfLines={1}>
                {academyName}
              </Text>
            </Column>
            <Text variant="caption" weight="bold" isTabular>
              {formatMoney(cost.totalKRW * MONTHS_PER_YEAR)}
            </Text>
          </Row>
          <Row>
            <BarSegment
              color="primary"
              widthRatio={(cost.totalKRW - cost.extrasKRW) / ranking.highestKRW}
            />
            {cost.extrasKRW > 0 && (
              <BarSegment color="accent" widthRatio={cost.extrasKRW / ranking.highestKRW} />
            )}
          </Row>
        </Column>
      ))}
      {partialCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t("compare.yearly.unranked", { count: partialCount })}
        </Text>
      )}
    </Card>
  );
}
