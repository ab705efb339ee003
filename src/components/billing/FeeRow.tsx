import { formatFee } from "../../utils/billing/invoices";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";

/** One line of a calculation. The amount may be unknown. */
export function FeeRow({ label, amountKRW }: { label: string; amountKRW: number | null }) {
  return (
    <Row accessible gap="md" align="flex-start">
      <Column fill>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
      </Column>
      <Text variant="secondary" weight="bold" isTabular>
        {formatFee(amountKRW)}
      </Text>
    </Row>
  );
}
