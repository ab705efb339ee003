import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { Row } from "../ui/Flex";
import { Section } from "../ui/Section";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

/** Numbered steps that say where another person gets a code. */
export function CodeInstructions({ steps }: { steps: string[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t("linking.code.instructions")}>
      <Card gap="md">
        {steps.map((step, index) => (
          <Row key={step} gap="md" align="flex-start">
            <Tag tone="primary" label={String(index + 1)} />
            <Text variant="secondary">{step}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
