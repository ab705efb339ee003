import { useTranslation } from "react-i18next";
import { Touchable } from "../../../components/ui/Touchable";
import { useSheet } from "../../../hooks/useSheet";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { formatFeeCell } from "../../../utils/comparison/tableText";
import { AmountText } from "./AmountText";
import { EditPill } from "./EditPill";
import { QuotedFeeSheet } from "./QuotedFeeSheet";

export function FeeCell({
  column,
  columnCount,
}: {
  column: ComparisonColumn;
  columnCount: number;
}) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const hasFee = column.cost.feeKRW !== null;
  const feeText = hasFee ? formatFeeCell(column) : t("compare.quote.enter");
  return (
    <>
      <Touchable
        aria-label={t("compare.quote.label", { name: column.academyName, fee: feeText })}
        onPress={sheet.open}
      >
        {hasFee ? (
          <AmountText isEditable text={feeText} columnCount={columnCount} />
        ) : (
          <EditPill text={feeText} />
        )}
      </Touchable>
      <QuotedFeeSheet {...sheet.props} column={column} />
    </>
  );
}
