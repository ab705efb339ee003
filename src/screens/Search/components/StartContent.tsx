import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { LocationFaultBanner } from "../../../components/permissions/LocationFaultBanner";
import { RegionSheet } from "../../../components/regions/RegionSheet";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Mascot } from "../../../components/ui/Mascot";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import { MIN_TOUCH_SIZE, SPACE } from "../../../constants/theme";
import { useSheet } from "../../../hooks/useSheet";
import { clearRecentSearches, useRecentSearchStore } from "../../../state/recentSearches";
import { selectSearchRegion } from "../../../state/search";
import type { SearchActions } from "../useSearchActions";
import { RecentSearchRows } from "./RecentSearchRows";
import { SubjectGrid } from "./SubjectGrid";

interface StartContentProps {
  actions: SearchActions;
  onShowMap: () => void;
}

/** What the tab shows until the user chooses where or for what to search. */
export function StartContent({ actions, onShowMap }: StartContentProps) {
  const { t } = useTranslation();
  const regionSheet = useSheet();
  const hasRecentSearches = useRecentSearchStore((state) => state.searches.length > 0);

  return (
    <ScrollContent>
      {actions.fault && (
        <LocationFaultBanner fault={actions.fault} onRetry={actions.retryLastChange} />
      )}
      <Card variant="hero" gap="sm" style={styles.card}>
        <Column align="center" style={styles.prompt}>
          <Mascot size={104} />
          <Text role="heading" variant="title" align="center">
            {t("search.start.title")}
          </Text>
          <Text variant="secondary" color="textMuted" align="center">
            {t("search.start.message")}
          </Text>
        </Column>
        <Button icon="navigate" label={t("search.start.nearby")} onPress={actions.searchNearby} />
        <Row wrap gap="sm">
          <Button
            variant="dashed"
            tone="neutral"
            icon="location-outline"
            label={t("search.start.chooseRegion")}
            onPress={regionSheet.open}
            style={styles.option}
          />
          <Button
            variant="dashed"
            tone="neutral"
            icon="map-outline"
            label={t("map.search.showMap")}
            onPress={onShowMap}
            style={styles.option}
          />
        </Row>
      </Card>
      <SubjectGrid />
      {hasRecentSearches && (
        <Section
          title={t("search.offline.recentTitle")}
          action={{ label: t("search.start.clearRecent"), onPress: clearRecentSearches }}
        >
          <Card variant="list">
            <RecentSearchRows onSelect={actions.restoreSearch} />
          </Card>
        </Section>
      )}
      <RegionSheet {...regionSheet.props} value={{}} onChange={selectSearchRegion} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.xs },
  prompt: { marginBottom: SPACE.sm },
  option: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.sm },
});
