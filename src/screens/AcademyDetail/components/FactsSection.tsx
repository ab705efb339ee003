import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import { formatPhone } from "../../../utils/phone";
import { SourceNote } from "./SourceNote";

export function FactsSection({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const { subjects, grades, capacity, phone } = academy;
  const facts = [
    { label: t("academyDetail.type"), value: t(`domain.academyType.${academy.type}`) },
    {
      label: t("academyDetail.subjects"),
      value: subjects.map((subject) => t(`domain.subject.${subject}`)).join(", "),
    },
    {
      label: t("academyDetail.grades"),
      value: grades.map((grade) => t(`domain.gradeBand.${grade}`)).join(", "),
    },
    {
      label: t("academyDetail.capacity"),
      value: capacity && t("academyDetail.capacityValue", { count: capacity }),
    },
    { label: t("academyDetail.phone"), value: phone && formatPhone(phone) },
    { label: t("academyDetail.registrationNumber"), value: academy.registrationNumber },
  ].filter((fact) => fact.value);

  return (
    <Section title={t("academyDetail.sections.facts")}>
      <Card gap="md">
        {facts.map(({ label, value }) => (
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
      {academy.sourceId !== null && <SourceNote source="neis" date={academy.sourceDate} />}
    </Section>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
