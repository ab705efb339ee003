import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { getUsableData } from "../../../cache/getUsableData";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { RefusedEdits } from "../../../components/edits/RefusedEdits";
import { LoadFailureBanner } from "../../../components/layout/LoadFailureBanner";
import { Skeleton } from "../../../components/skeletons/Skeleton";
import { HeroCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { LinkRow } from "../../../components/ui/LinkRow";
import { ListRow } from "../../../components/ui/ListRow";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { SPACE } from "../../../constants/theme";
import { useAttendanceOverview } from "../../../hooks/api/useAttendanceBook";
import { usePrefetchedRollCalls } from "../../../hooks/api/useRollCall";
import { getClosureReason } from "../../../utils/attendance/closures";
import { SessionSummaryRow } from "./SessionSummaryRow";

const TODAY_PAGE_SIZE = 6;
const UNRECORDED_PAGE_SIZE = 2;

export function AttendanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAttendanceOverview();
  const overview = getUsableData(query);
  usePrefetchedRollCalls(overview?.classSessions.slice(0, TODAY_PAGE_SIZE) ?? []);

  if (query.isPending) {
    return (
      <Skeleton>
        <HeroCardShape bodyHeight={104} />
      </Skeleton>
    );
  }
  return (
    <>
      <RefusedEdits operationIds={["updateRollCall"]} />
      <Card variant="hero" gap="sm" style={styles.card}>
        <Row wrap justify="space-between">
          <Text role="heading" variant="heading">
            {t("rollCall.home.title")}
          </Text>
          <TextButton
            icon="calendar-outline"
            label={t("classCalendar.title")}
            onPress={() => navigation.navigate("AcademyCalendar")}
          />
        </Row>
        {overview ? (
          <SessionLists overview={overview} />
        ) : (
          <LoadFailureBanner onRetry={query.refetch} />
        )}
        <LinkRow
          icon="people-outline"
          label={t("attendance.book.open")}
          onPress={() => navigation.navigate("AttendanceBook")}
        />
      </Card>
    </>
  );
}

function SessionLists({ overview }: { overview: Schemas["AttendanceOverview"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isClosed, classSessions, unrecordedSessions, pendingReportCount } = overview;
  const openSessions = classSessions.filter(({ state }) => state !== "closed");

  return (
    <Column>
      {openSessions.length === 0 && (
        <ListRow
          leading={<IconTile {...PRESENCE_TILES[isClosed ? "closed" : "noClass"]} />}
          title={t(isClosed ? "attendance.book.closedToday" : "attendance.book.noClassToday")}
          caption={getClosureReason(overview)}
        />
      )}
      <ExpandableList
        items={openSessions}
        pageSize={TODAY_PAGE_SIZE}
        renderItem={(summary) => <SessionSummaryRow key={summary.id} summary={summary} />}
      />
      {pendingReportCount > 0 && (
        <ListRow
          leading={<IconTile icon="hand-left" tone="accent" />}
          title={t("rollCall.home.reports", { count: pendingReportCount })}
          caption={t("rollCall.home.reportsCaption")}
          onPress={() => navigation.navigate("AbsenceReportList")}
        />
      )}
      {unrecordedSessions.length > 0 && (
        <Text
          role="heading"
          variant="caption"
          weight="semiBold"
          color="textMuted"
          style={styles.subheading}
        >
          {t("rollCall.home.unrecorded", { count: unrecordedSessions.length })}
        </Text>
      )}
      <ExpandableList
        items={unrecordedSessions}
        pageSize={UNRECORDED_PAGE_SIZE}
        renderItem={(summary) => <SessionSummaryRow key={summary.id} summary={summary} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm },
  subheading: { marginTop: SPACE.sm },
});
