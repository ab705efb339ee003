import { t } from "i18next";
import type { PriceSelection } from "../../../api/academies";
import type { Schemas } from "../../../api/types";
import { Banner } from "../../../components/ui/Banner";
import { Column } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { formatRangeAmounts, formatSelection } from "../../../utils/directory/priceText";
import { formatSido } from "../../../utils/directory/regions";
import { formatNumber } from "../../../utils/money";

interface UnknownPriceProps {
  academy: Schemas["Academy"];
  priceSelection: PriceSelection | undefined;
}

function describeReason({ courses }: Schemas["Academy"], priceSelection: PriceSelection = {}) {
  const selection = formatSelection(priceSelection);
  if (courses.length === 0) return t("academyDetail.undisclosedMessage");
  return selection !== "" && courses.some((course) => course.isRegular)
    ? t("academyDetail.noSelectedCourseMessage", { selection })
    : t("academyDetail.noRegularCourseMessage");
}

function describeSample({ areaName, subject, academyType, sampleSize }: Schemas["UsualRange"]) {
  return t("academyDetail.usualRangeSample", {
    area: formatSido(areaName),
    subject: subject ? t(`domain.subject.${subject}`) : t("academyDetail.allSubjects"),
    type: t(`domain.academyType.${academyType}`),
    sampleSize: formatNumber(sampleSize),
  });
}

/** Shows why the academy has no price, and what its neighbors usually charge. */
export function UnknownPrice({ academy, priceSelection }: UnknownPriceProps) {
  const { usualRange } = academy;
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="title">{t("search.card.undisclosed")}</Text>
        <Text variant="secondary" color="textMuted">
          {describeReason(academy, priceSelection)}
        </Text>
      </Column>
      {usualRange && (
        <Banner
          icon="stats-chart"
          tone="primary"
          message={t("academyDetail.usualRange", { amounts: formatRangeAmounts(usualRange) })}
          caption={describeSample(usualRange)}
        />
      )}
    </Column>
  );
}
