import { StyleSheet } from "react-native";
import { Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { formatMoney } from "../../../utils/money";

export function AmountRow({ label, amountKRW }: { label: string; amountKRW: number }) {
  return (
    <Row accessible gap="md" align="flex-start" justify="space-between">
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="secondary" weight="bold" isTabular style={styles.amount}>
        {formatMoney(amountKRW)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
