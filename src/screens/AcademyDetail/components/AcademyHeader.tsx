import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Banner } from "../../../components/ui/Banner";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { formatRegion } from "../../../utils/directory/regions";

const MAX_DISPLAY_NAME_LENGTH = 20;

export function AcademyHeader({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const { rating, reviewCount } = academy;
  const captionParts = [
    formatRegion(academy),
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
      <Column gap="xs" style={styles.header}>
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
          {captionParts.filter(Boolean).join(" · ")}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
