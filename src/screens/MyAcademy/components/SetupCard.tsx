import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListingSectionRow } from "../../../components/listing/ListingSectionRow";
import { getListingSections } from "../../../components/listing/listingSections";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { RADIUS, SPACE } from "../../../constants/theme";
import { useEditedListing } from "../../../hooks/api/useListing";
import { createStylesHook } from "../../../hooks/createStylesHook";

/** Lists the empty sections of the listing, and disappears when there are none. */
export function SetupCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listing } = useEditedListing();
  const sections = listing ? getListingSections(listing) : [];
  const emptySections = sections.filter(({ summary }) => summary === null);
  if (emptySections.length === 0) return null;

  const doneCount = sections.length - emptySections.length;
  return (
    <Card variant="hero" gap="sm" style={styles.card}>
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="heading">
          {t("myAcademy.setup.title")}
        </Text>
        <Tag
          tone="primary"
          label={t("myAcademy.setup.progress", { doneCount, totalCount: sections.length })}
        />
      </Row>
      <Text variant="secondary" color="textMuted">
        {t("myAcademy.setup.message")}
      </Text>
      <Row gap="xs">
        {sections.map(({ name }, index) => (
          <View key={name} style={[styles.segment, index < doneCount && styles.doneSegment]} />
        ))}
      </Row>
      <Column>
        {emptySections.map((section) => (
          <ListingSectionRow key={section.name} section={section} />
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingBottom: SPACE.sm },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.neutralSoft },
  doneSegment: { backgroundColor: colors.primary },
}));
