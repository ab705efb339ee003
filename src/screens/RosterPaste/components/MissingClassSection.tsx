import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { Chip } from "../../../components/ui/Chip";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import type { MissingClass } from "../../../utils/roster/paste";

const PAGE_SIZE = 20;

interface MissingClassSectionProps {
  missingClasses: MissingClass[];
  onCreate: (name: string) => void;
}

export function MissingClassSection({ missingClasses, onCreate }: MissingClassSectionProps) {
  const { t } = useTranslation();

  function renderClass({ name, studentCount }: MissingClass) {
    return (
      <ListRow
        key={name}
        leading={<IconTile icon="time" size={36} />}
        title={name}
        caption={t("roster.titleWithCount", { count: studentCount })}
        trailing={
          <Chip
            isCompact
            icon="add"
            label={t("roster.paste.missingClass.create")}
            aria-label={t("roster.paste.missingClass.createNamed", { name })}
            onPress={() => onCreate(name)}
          />
        }
      />
    );
  }

  return (
    <Section title={t("roster.paste.missingClass.title", { count: missingClasses.length })}>
      <Card variant="list">
        <ExpandableList items={missingClasses} pageSize={PAGE_SIZE} renderItem={renderClass} />
      </Card>
      <Footnote>{t("roster.paste.missingClass.note")}</Footnote>
    </Section>
  );
}
