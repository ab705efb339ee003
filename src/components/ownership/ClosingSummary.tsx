import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { formatNumber } from "../../utils/money";
import { Card } from "../ui/Card";
import { Column } from "../ui/Flex";
import { StatisticRow } from "../ui/StatisticRow";
import { Text } from "../ui/Text";

const COUNT_NAMES = ["studentCount", "familyCount", "staffCount"] as const;

interface ClosingSummaryProps {
  academyName: string;
  message: string;
  preview: Schemas["ClosingPreview"] | undefined;
}

/** The people whom closing an academy account affects. */
export function ClosingSummary({ academyName, message, preview }: ClosingSummaryProps) {
  const { t } = useTranslation();
  const statistics = COUNT_NAMES.map((name) => ({
    label: t(`ownership.closing.${name}`),
    value: preview ? formatNumber(preview[name]) : "—",
  }));

  return (
    <Card variant="hero" gap="lg">
      <Column gap="xs">
        <Text role="heading" variant="title">
          {academyName}
        </Text>
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      </Column>
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
