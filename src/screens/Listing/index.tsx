import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../components/edits/PendingTag";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { ListingLoader } from "../../components/listing/ListingLoader";
import { ListingSectionRow } from "../../components/listing/ListingSectionRow";
import { getListingSections } from "../../components/listing/listingSections";
import { RefusedProfileEdits } from "../../components/listing/RefusedProfileEdits";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Card } from "../../components/ui/Card";
import { Column, Row } from "../../components/ui/Flex";
import { Footnote } from "../../components/ui/Footnote";
import { LinkRow } from "../../components/ui/LinkRow";
import { Tag } from "../../components/ui/Tag";
import { Text } from "../../components/ui/Text";
import { useEditedListing } from "../../hooks/api/useListing";
import { useListingReports } from "../../hooks/api/useListingReports";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { ListingReportSection } from "./components/ListingReportSection";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={48} />
    <ListCardShape />
  </>
);

export function ListingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const academyId = useCurrentAcademy().id;
  const { query, isProfilePending } = useEditedListing();
  const reportQuery = useListingReports();

  return (
    <ListingLoader title={t("listing.title")} skeleton={SKELETON}>
      {(listing) => (
        <StackScreen title={t("listing.title")}>
          <ScrollContent onRefresh={() => Promise.all([query.refetch(), reportQuery.refetch()])}>
            <StaleDataBanner query={query} />
            <RefusedProfileEdits />
            <Card variant="hero" gap="md">
              <Row wrap gap="xs">
                <Tag
                  icon="checkmark-circle"
                  tone="primary"
                  label={t("verification.status.verified")}
                />
                <Tag
                  icon="heart"
                  label={t("listing.favorites", { count: listing.favoriteCount })}
                />
              </Row>
              <Column gap="xs">
                <Text variant="title">{listing.name}</Text>
                <Text variant="secondary" color="textMuted">
                  {listing.address}
                </Text>
              </Column>
              {listing.introduction !== null && (
                <Text variant="secondary" numberOfLines={3}>
                  {listing.introduction}
                </Text>
              )}
              <LinkRow
                icon="eye-outline"
                label={t("listing.preview")}
                onPress={() => navigation.navigate("AcademyDetail", { academyId })}
              />
            </Card>
            <ListingReportSection />
            <Card variant="list">
              {getListingSections(listing).map((section) => (
                <ListingSectionRow
                  key={section.name}
                  section={section}
                  tags={section.name === "profile" && isProfilePending && <PendingTag />}
                />
              ))}
            </Card>
            <Footnote>{t("listing.refreshNote")}</Footnote>
          </ScrollContent>
        </StackScreen>
      )}
    </ListingLoader>
  );
}
