import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PriceSelection } from "../../api/academies";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { formatSido } from "../../utils/directory/regions";
import { formatDistance } from "../../utils/distance";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { AcademyPrice } from "./AcademyPrice";
import { AcademyTags } from "./AcademyTags";
import { AcademyTile } from "./AcademyTile";
import { CompareToggle } from "./CompareToggle";

interface AcademyCardProps {
  academy: Schemas["AcademyCard"];
  /** The filters that chose `academy.price`, so that the detail screen shows the same average. */
  priceSelection?: PriceSelection;
  /** District names repeat across the country, so a nationwide list names the province too. */
  showsProvince?: boolean;
  /** Called before the detail screen opens, such as to close the sheet that holds the card. */
  onOpen?: () => void;
  /** An IconButton beside the name. */
  action?: ReactNode;
}

export const AcademyCard = memo(function AcademyCard({
  academy,
  priceSelection,
  showsProvince,
  onOpen,
  action,
}: AcademyCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sido, sigungu, dong, distanceM, rating, reviewCount } = academy;
  const captionParts = [
    t(`domain.academyType.${academy.type}`),
    [(showsProvince || !sigungu) && formatSido(sido), sigungu, dong].filter(Boolean).join(" "),
    distanceM !== null && formatDistance(distanceM, academy.isDistanceApproximate),
    rating !== null && t("search.card.rating", { rating: rating.toFixed(1), count: reviewCount }),
  ];

  function openDetail() {
    onOpen?.();
    const courseId = academy.price?.course.id;
    navigation.navigate("AcademyDetail", { academyId: academy.id, courseId, priceSelection });
  }

  return (
    <Card role="article" gap="sm" style={styles.card}>
      <Row align="flex-start">
        <Touchable onPress={openDetail} style={styles.summary}>
          <Row gap="md" align="flex-start">
            <AcademyTile academy={academy} />
            <Column fill>
              <Row gap="xs">
                <Text variant="heading" numberOfLines={2}>
                  {academy.name}
                </Text>
                {academy.isVerified && (
                  <View role="img" aria-label={t("search.card.verified")}>
                    <Icon name="shield-checkmark" size={16} color="primaryText" />
                  </View>
                )}
              </Row>
              <Text variant="caption" color="textMuted" style={styles.caption}>
                {captionParts.filter(Boolean).join(" · ")}
              </Text>
              <AcademyTags academy={academy} />
            </Column>
          </Row>
        </Touchable>
        {action}
      </Row>
      <Row gap="sm">
        <Touchable onPress={openDetail} style={styles.price}>
          <AcademyPrice price={academy.price} />
        </Touchable>
        {academy.status === "open" && <CompareToggle academy={academy} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.md },
  summary: { flex: 1 },
  caption: { marginBottom: 6 },
  price: { flex: 1 },
});
