import { Row } from "../../src/components/ui/Flex";
import { Section } from "../../src/components/ui/Section";
import { Button } from "../../src/components/ui/Button";
import { Text } from "../../src/components/ui/Text";
import type { Action } from "../../src/hooks/useAction";

interface PanelSectionProps {
  title: string;
  buttons?: { label: string; isActive?: boolean; onPress: Action }[];
  /** Log entries, newest first. */
  lines?: string[];
}

export function PanelSection({ title, buttons = [], lines = [] }: PanelSectionProps) {
  return (
    <Section title={title}>
      <Row wrap gap="sm">
        {buttons.map(({ label, isActive, onPress }) => (
          <Button
            key={label}
            label={label}
            variant={isActive ? "filled" : "dashed"}
            onPress={onPress}
          />
        ))}
      </Row>
      {lines.map((line, index) => (
        <Text key={index} selectable variant="caption" numberOfLines={4}>
          {line}
        </Text>
      ))}
    </Section>
  );
}
