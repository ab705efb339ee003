import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Text } from "../../../components/ui/Text";
import { AverageRow } from "./AverageRow";
import { PositionCard } from "./PositionCard";

interface PositionReportProps {
  report: Schemas["PricePositionReport"];
  /** True while the report of a new selection loads. */
  isOutdated: boolean;
}

export function PositionReport({ report, isOutdated }: PositionReportProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position, favoriteCount } = report;
  const openCourses = () => navigation.navigate("CourseList");

  if (!position) {
    return (
      <EmptyState
        title={t("pricePosition.emptyTitle")}
        message={t("pricePosition.emptyMessage")}
        action={{ label: t("pricePosition.addTuition"), onPress: openCourses }}
      />
    );
  }

  return (
    <Column gap="md" aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <PositionCard position={position} />
      <Card variant="list">
        <AverageRow position={position} scope="neighborhood" />
        <AverageRow position={position} scope="city" />
      </Card>
      <Button variant="dashed" label={t("pricePosition.editTuition")} onPress={openCourses} />
      <Text variant="caption" color="textMuted" align="center">
        {favoriteCount > 0
          ? t("pricePosition.favorites", { count: favoriteCount })
          : t("pricePosition.noFavorites")}
      </Text>
      <Footnote>{t("pricePosition.method", { course: position.courseName })}</Footnote>
    </Column>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.5 } });
