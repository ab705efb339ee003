import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ContactRow } from "../../../components/roster/ContactRow";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";

interface ContactSectionProps {
  contacts: Schemas["RosterContact"][];
  /** Undefined for a member who cannot edit the entry. */
  onAdd?: () => void;
}

export function ContactSection({ contacts, onAdd }: ContactSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t("rosterRecord.contacts.title")}>
      <Card variant="list">
        {contacts.map((contact, index) => (
          <ContactRow key={index} contact={contact} />
        ))}
        {contacts.length === 0 && (
          <ListRow
            leading={<IconTile icon="call" tone={onAdd ? "primary" : "neutral"} />}
            title={t(`rosterRecord.contacts.${onAdd ? "add" : "empty"}`)}
            caption={onAdd && t("rosterRecord.contacts.addCaption")}
            onPress={onAdd}
          />
        )}
      </Card>
    </Section>
  );
}
