import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import type { AcademyNote } from "../../../utils/directory/notes";

const PAGE_SIZE = 10;

export function NotedAcademies({ notes }: { notes: AcademyNote[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (notes.length === 0) return null;

  return (
    <Section title={t("favorites.notedAcademies")}>
      <Card variant="list">
        <ExpandableList
          items={notes}
          pageSize={PAGE_SIZE}
          renderItem={({ academyId, academyName, text, hasPendingEdit }) => (
            <ListRow
              key={academyId}
              leading={<IconTile icon="create" tone="warning" size={40} />}
              title={academyName}
              caption={text}
              maxCaptionLineCount={2}
              tags={hasPendingEdit && <PendingTag />}
              onPress={() => navigation.navigate("AcademyDetail", { academyId })}
            />
          )}
        />
      </Card>
    </Section>
  );
}
