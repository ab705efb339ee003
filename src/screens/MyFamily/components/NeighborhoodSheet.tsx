import { useTranslation } from "react-i18next";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { AmountRow } from "../../../components/money/AmountRow";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { SUBJECT_TILES } from "../../../constants/domain";
import {
  formatEnrollmentAverage,
  formatEnrollmentLabel,
} from "../../../utils/family/enrollmentText";
import {
  calculateRecurringTotal,
  type NeighborhoodComparison,
} from "../../../utils/family/householdTotals";

interface NeighborhoodSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  comparison: NeighborhoodComparison;
  month: string;
}

export function NeighborhoodSheet({ comparison, month, ...sheetProps }: NeighborhoodSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("family.average.title")} {...sheetProps}>
      <Column>
        {comparison.comparedEnrollments.map((enrollment) => (
          <AmountListRow
            key={enrollment.id}
            leading={<IconTile {...SUBJECT_TILES[enrollment.subject]} />}
            title={formatEnrollmentLabel(enrollment, comparison.comparedEnrollments)}
            caption={formatEnrollmentAverage(enrollment)}
            amountKRW={calculateRecurringTotal([enrollment], month)}
          />
        ))}
      </Column>
      <Column gap="xs">
        <AmountRow
          isTotal
          label={t("family.average.comparedTotal")}
          amountKRW={comparison.comparedKRW}
        />
        <AmountRow label={t("family.average.averageTotal")} amountKRW={comparison.averageKRW} />
      </Column>
      <Footnote>{t("family.average.method")}</Footnote>
    </Sheet>
  );
}
