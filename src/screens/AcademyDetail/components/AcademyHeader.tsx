import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { AcademyTile } from "../../../components/academy/AcademyTile";
import { Banner } from "../../../components/ui/Banner";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { formatFloor } from "../../../utils/directory/academyText";
import { formatRegion } from "../../../utils/directory/regions";
import { joinParts } from "../../../utils/joinParts";
import { KeyFigures } from "./KeyFigures";

const MAX_DISPLAY_NAME_LENGTH = 9;

export function AcademyHeader({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const { rating, reviewCount, buildingName, floor } = academy;
  const captionParts = [
    formatRegion(academy),
    [buildingName, floor !== null && formatFloor(floor)].filter(Boolean).join(" "),
    rating !== null && t("academyDetail.rating", { rating: rating.toFixed(1), count: reviewCount }),
  ];

  return (
    <>
      {academy.status === "closed" && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={t("academyDetail.closed")}
          caption={t("academyDetail.closedCaption")}
        />
      )}
      <Row gap="md" style={styles.header}>
        <AcademyTile academy={academy} size={56} />
        <Column fill>
          <Row wrap gap="xs">
            {academy.isVerified && (
              <Tag tone="primary" icon="shield-checkmark" label={t("search.card.verified")} />
            )}
            <Tag label={t(`domain.academyType.${academy.type}`)} />
          </Row>
          <Text
            role="heading"
            variant={academy.name.length > MAX_DISPLAY_NAME_LENGTH ? "title" : "display"}
          >
            {academy.name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {joinParts(captionParts)}
          </Text>
        </Column>
      </Row>
      <KeyFigures academy={academy} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs },
});
