import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { PriceSelection } from "../../api/academies";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { getSeoulDate } from "../../utils/dates";
import { formatArea, formatSubjects, formatYearsOpen } from "../../utils/directory/academyText";
import type { Region } from "../../utils/directory/regions";
import { formatDistance } from "../../utils/distance";
import { joinParts } from "../../utils/joinParts";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { AcademyPrice } from "./AcademyPrice";
import { AcademyTile } from "./AcademyTile";
import { CompareToggle } from "./CompareToggle";

/** On a narrower screen, or with larger text, the name needs the tile's space. */
const MIN_WIDTH_WITH_TILE = 350;

interface AcademyCardProps {
  academy: Schemas["AcademyCard"];
  /** The filters that chose `academy.price`, so that the detail screen shows the same average. */
  priceSelection?: PriceSelection;
  /** The widest level of the region to name. Null names no level. */
  firstAreaLevel?: keyof Region | null;
  /** Distinguishes branches with one name. */
  showsRoad?: boolean;
  /** A row below the price. */
  footer?: ReactNode;
}

export const AcademyCard = memo(function AcademyCard({
  academy,
  priceSelection,
  firstAreaLevel = "dong",
  showsRoad,
  footer,
}: AcademyCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { subjects, distanceM, openedOn, rating, reviewCount } = academy;
  const isOpen = academy.status === "open";
  const selectedSubjects = subjects.filter((subject) => priceSelection?.subject?.includes(subject));
  const caption = joinParts([
    distanceM !== null && formatDistance(distanceM, academy.isDistanceApproximate),
    firstAreaLevel && formatArea(academy, firstAreaLevel),
    showsRoad && academy.road,
    academy.category
      ? t(`search.card.category.${academy.category}`)
      : formatSubjects([...new Set([...selectedSubjects, ...subjects])]),
    isOpen && openedOn && formatYearsOpen(openedOn, getSeoulDate()),
    rating !== null && t("search.card.rating", { rating: rating.toFixed(1), count: reviewCount }),
  ]);

  function openDetail() {
    const courseId = academy.price?.course.id;
    navigation.navigate("AcademyDetail", { academyId: academy.id, courseId, priceSelection });
  }

  return (
    <Card role="article" style={styles.card}>
      <Row gap="sm" align="flex-start">
        <Touchable onPress={openDetail} style={styles.summary}>
          <Row gap="md">
            {width / fontScale >= MIN_WIDTH_WITH_TILE && (
              <AcademyTile academy={academy} size={40} />
            )}
            <Column fill>
              <Row gap="xs">
                <Text weight="semiBold" numberOfLines={2}>
                  {academy.name}
                </Text>
                {academy.isVerified && (
                  <View role="img" aria-label={t("search.card.verified")}>
                    <Icon name="shield-checkmark" size={16} color="primaryText" />
                  </View>
                )}
              </Row>
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            </Column>
          </Row>
        </Touchable>
        {isOpen ? (
          <CompareToggle academy={academy} />
        ) : (
          <Tag tone="danger" label={t("search.card.closed")} />
        )}
      </Row>
      <Touchable onPress={openDetail} style={styles.price}>
        <AcademyPrice academy={academy} />
      </Touchable>
      {footer}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md, paddingBottom: 0 },
  summary: { flex: 1 },
  price: { paddingTop: 6, paddingBottom: SPACE.md },
});
