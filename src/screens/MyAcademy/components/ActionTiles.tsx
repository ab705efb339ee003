import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActionTile } from "../../../components/ui/ActionTile";
import { INBOX_KIND_TILES } from "../../../constants/inbox";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { TileGrid } from "./TileGrid";

export function ActionTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // `status` decides only whether a parent can post, so it has no effect for a member.
  const { id, name, hasPermission } = useCurrentAcademy();
  const academy = { id, name, isVerified: true, status: "open" } as const;

  return (
    <TileGrid>
      <ActionTile
        icon="people"
        label={t("roster.title")}
        onPress={() => navigation.navigate("Roster")}
      />
      {hasPermission("manageBilling") && (
        <ActionTile
          icon="wallet"
          tone="warning"
          label={t("billing.title")}
          onPress={() => navigation.navigate("Billing")}
        />
      )}
      <ActionTile
        {...INBOX_KIND_TILES.notice}
        label={t("notices.title")}
        onPress={() => navigation.navigate("NoticeList")}
      />
      <ActionTile
        {...INBOX_KIND_TILES.grade}
        label={t("grades.title")}
        onPress={() => navigation.navigate("GradeList")}
      />
      <ActionTile
        {...INBOX_KIND_TILES.report}
        label={t("reports.tile")}
        onPress={() => navigation.navigate("ReportList")}
      />
      {hasPermission("manageInquiries") && (
        <ActionTile
          icon="chatbubbles"
          tone="accent"
          label={t("inquiries.title")}
          onPress={() => navigation.navigate("InquiryBoard")}
        />
      )}
      {/* The owner opens the timetable from the listing. */}
      {hasPermission("manageCalendar") && !hasPermission("editListing") && (
        <ActionTile
          icon="calendar"
          tone="success"
          label={t("listing.timetable.title")}
          onPress={() => navigation.navigate("TimetableEditor")}
        />
      )}
      {hasPermission("editListing") && (
        <ActionTile
          icon="create"
          tone="secondary"
          label={t("myAcademy.listing")}
          onPress={() => navigation.navigate("Listing")}
        />
      )}
      {hasPermission("editListing") && (
        <ActionTile
          icon="stats-chart"
          tone="success"
          label={t("pricePosition.tile")}
          onPress={() => navigation.navigate("PricePosition")}
        />
      )}
      {hasPermission("answerPosts") && (
        <ActionTile
          icon="star"
          tone="warning"
          label={t("community.reviews.title")}
          onPress={() => navigation.navigate("Reviews", { academy })}
        />
      )}
      {hasPermission("answerPosts") && (
        <ActionTile
          icon="help-circle"
          label={t("community.questions.title")}
          onPress={() => navigation.navigate("Questions", { academy })}
        />
      )}
    </TileGrid>
  );
}
