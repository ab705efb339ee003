import { AmountText } from "./AmountText";
import { TableRow } from "./TableRow";

export function AmountTableRow({ label, amountTexts }: { label: string; amountTexts: string[] }) {
  return (
    <TableRow label={label}>
      {amountTexts.map((text, index) => (
        <AmountText key={index} text={text} columnCount={amountTexts.length} />
      ))}
    </TableRow>
  );
}
