import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { Tag } from "../../../components/ui/Tag";
import { useStudentNames } from "../../../hooks/useStudentNames";

const PAGE_SIZE = 30;

function ReadStateTag({ recipient }: { recipient: Schemas["NoticeRecipient"] }) {
  const { t } = useTranslation();
  if (recipient.isRead) return <Tag tone="success" label={t("notices.read")} />;
  if (recipient.isLinked) return <Tag tone="warning" label={t("notices.unread")} />;
  return <Tag label={t("roster.filter.unlinked")} />;
}

export function RecipientSection({ recipients }: Pick<Schemas["Notice"], "recipients">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStudentName } = useStudentNames();
  const readCount = recipients.filter(({ isRead }) => isRead).length;
  return (
    <Section title={t("notices.readCount", { readCount, recipientCount: recipients.length })}>
      <Card variant="list">
        <ExpandableList
          items={recipients}
          pageSize={PAGE_SIZE}
          renderItem={(recipient) => (
            <ListRow
              key={recipient.rosterEntryId}
              leading={<Avatar name={recipient.name} size={36} />}
              title={formatStudentName(recipient.rosterEntryId, recipient.name)}
              trailing={<ReadStateTag recipient={recipient} />}
              onPress={() =>
                navigation.navigate("RosterEntry", { rosterEntryId: recipient.rosterEntryId })
              }
            />
          )}
        />
      </Card>
    </Section>
  );
}
