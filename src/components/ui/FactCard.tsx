import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Row } from "./Flex";
import { Text } from "./Text";

interface Fact {
  label: string;
  value: string | null;
}

/** A card of labeled values. It omits a fact whose value is null or empty. */
export function FactCard({ facts }: { facts: Fact[] }) {
  const knownFacts = facts.filter(({ value }) => value);
  return (
    <Card gap="md">
      {knownFacts.map(({ label, value }) => (
        <Row key={label} accessible gap="lg" align="flex-start" justify="space-between">
          <Text variant="secondary" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text selectable variant="secondary" weight="semiBold" align="right">
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

// The limit leaves room for the value at a large text size.
const styles = StyleSheet.create({ label: { flexShrink: 0, maxWidth: "60%" } });
