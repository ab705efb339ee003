import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";

export function NoteSection({ note }: { note: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t("rosterRecord.note.title")}>
      <Card gap="sm">
        <Text selectable>{note}</Text>
        <Text variant="caption" color="textMuted">
          {t("rosterRecord.note.hint")}
        </Text>
      </Card>
    </Section>
  );
}
