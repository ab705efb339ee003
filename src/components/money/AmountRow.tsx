import { formatMoney } from "../../utils/money";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";

interface AmountRowProps {
  label: string;
  amountKRW: number;
  /** Sets the whole row as a heading. */
  isTotal?: boolean;
  isAmountBold?: boolean;
}

export function AmountRow({ label, amountKRW, isTotal, isAmountBold }: AmountRowProps) {
  const variant = isTotal ? "heading" : "secondary";
  return (
    <Row accessible gap="md" align="flex-start">
      <Column fill>
        <Text variant={variant} color={isTotal ? "text" : "textMuted"}>
          {label}
        </Text>
      </Column>
      <Text variant={variant} weight={isAmountBold ? "bold" : undefined} isTabular>
        {formatMoney(amountKRW)}
      </Text>
    </Row>
  );
}
