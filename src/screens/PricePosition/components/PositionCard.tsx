import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { MoneyFigure } from "../../../components/money/MoneyFigure";
import { Banner } from "../../../components/ui/Banner";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { formatSido } from "../../../utils/directory/regions";
import { formatRank } from "../../../utils/listing/pricePosition";
import { DistributionChart } from "./DistributionChart";

export function PositionCard({ position }: { position: Schemas["PricePosition"] }) {
  const { t } = useTranslation();
  const { subject, neighborhood } = position;

  return (
    <Card variant="hero" gap="sm">
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="heading">
          {subject
            ? t("pricePosition.subjectTuition", { subject: t(`domain.subject.${subject}`) })
            : t("pricePosition.tuition")}
        </Text>
        {neighborhood && (
          <Tag
            tone="primary"
            label={t("pricePosition.percentile", { percentile: neighborhood.percentile })}
          />
        )}
      </Row>
      <Column>
        <MoneyFigure amountKRW={position.monthlyTotalKRW} />
        <Text variant="secondary" color="textMuted">
          {neighborhood ? formatRank(neighborhood) : t("pricePosition.rank.unknown")}
        </Text>
      </Column>
      {neighborhood && <DistributionChart prices={neighborhood} />}
      {neighborhood?.level === "sigungu" && (
        <Banner
          icon="information-circle-outline"
          tone="neutral"
          message={t("pricePosition.districtFallback", { area: formatSido(neighborhood.areaName) })}
        />
      )}
    </Card>
  );
}
