import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { SUBJECT_TILES } from "../../../constants/domain";
import { SPACE } from "../../../constants/theme";
import { updateSearch } from "../../../state/search";
import { EMPTY_FILTERS } from "../../../utils/directory/searchCriteria";

const FEATURED_SUBJECTS: Schemas["Subject"][] = [
  "math",
  "english",
  "korean",
  "science",
  "music",
  "art",
  "coding",
  "sports",
];

export function SubjectGrid() {
  const { t } = useTranslation();
  return (
    <Section title={t("search.start.subjects")}>
      <Card style={styles.card}>
        <Row wrap align="flex-start">
          {FEATURED_SUBJECTS.map((subject) => (
            <Touchable
              key={subject}
              onPress={() => updateSearch({ filters: { ...EMPTY_FILTERS, subjects: [subject] } })}
              style={styles.subject}
            >
              <IconTile {...SUBJECT_TILES[subject]} />
              <Text variant="caption" weight="semiBold" align="center">
                {t(`domain.subject.${subject}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  subject: { width: "25%", alignItems: "center", gap: SPACE.xs, paddingVertical: 6 },
});
