import { Text } from "../../../components/ui/Text";
import { TYPOGRAPHY } from "../../../constants/theme";
import { formatAmountCell } from "../../../utils/comparison/tableText";
import { useTableLayout } from "../useTableLayout";
import { TableRow } from "./TableRow";

export function AmountTableRow({
  label,
  amountsKRW,
}: {
  label: string;
  amountsKRW: (number | null)[];
}) {
  const amountTexts = amountsKRW.map(formatAmountCell);
  const { fitFontSize } = useTableLayout(amountTexts.length);
  return (
    <TableRow label={label}>
      {amountTexts.map((text, index) => (
        <Text
          key={index}
          variant="secondary"
          align="center"
          isTabular
          style={{ fontSize: fitFontSize(text, TYPOGRAPHY.secondary.fontSize) }}
        >
          {text}
        </Text>
      ))}
    </TableRow>
  );
}
