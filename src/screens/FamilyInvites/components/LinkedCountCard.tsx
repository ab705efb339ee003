import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { Figure } from "../../../components/ui/Figure";
import { Row } from "../../../components/ui/Flex";
import { ProgressBar } from "../../../components/ui/ProgressBar";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { formatNumber } from "../../../utils/money";

export function LinkedCountCard({
  linkedCount,
  totalCount,
}: {
  linkedCount: number;
  totalCount: number;
}) {
  const { t } = useTranslation();
  const isComplete = linkedCount === totalCount;
  const percent = isComplete ? 100 : Math.min(99, Math.round((100 * linkedCount) / totalCount));
  return (
    <Card variant="hero" gap="sm">
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="heading">
          {t("familyInvites.linkedTitle")}
        </Text>
        <Tag tone={isComplete ? "success" : "primary"} label={`${percent}%`} />
      </Row>
      <Figure
        value={formatNumber(linkedCount)}
        unit={t("familyInvites.outOf", { total: formatNumber(totalCount) })}
      />
      <ProgressBar percent={percent} />
      <Text variant="caption" color="textMuted">
        {t(isComplete ? "familyInvites.allLinked" : "familyInvites.benefit")}
      </Text>
    </Card>
  );
}
