import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getUsableData } from "../../../cache/getUsableData";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { LoadFailureBanner } from "../../../components/layout/LoadFailureBanner";
import { Skeleton } from "../../../components/skeletons/Skeleton";
import { HeroCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Card } from "../../../components/ui/Card";
import { Figure } from "../../../components/ui/Figure";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { LinkRow } from "../../../components/ui/LinkRow";
import { ListRow } from "../../../components/ui/ListRow";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import { Text } from "../../../components/ui/Text";
import { useAttendanceBook } from "../../../hooks/api/useAttendanceBook";
import { useNow } from "../../../hooks/time/useNow";
import { useToday } from "../../../hooks/time/useToday";
import { filterBookRows, listBookRows } from "../../../utils/attendance/book";
import { formatInstant } from "../../../utils/dates";

export function AttendanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAttendanceBook(useToday());
  const book = getUsableData(query);

  if (query.isPending) {
    return (
      <Skeleton>
        <HeroCardShape bodyHeight={104} />
      </Skeleton>
    );
  }
  return (
    <Card variant="hero" gap="md">
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {t("attendance.book.todayTitle")}
        </Text>
        {book && (
          <Text variant="caption" color="textMuted">
            {t("attendance.book.asOf", {
              time: formatInstant(new Date(query.dataUpdatedAt), "time"),
            })}
          </Text>
        )}
      </Row>
      {book ? <AttendanceCounts book={book} /> : <LoadFailureBanner onRetry={query.refetch} />}
      <LinkRow
        icon="people-outline"
        label={t("attendance.book.open")}
        onPress={() => navigation.navigate("AttendanceBook")}
      />
    </Card>
  );
}

function AttendanceCounts({ book }: { book: Schemas["AttendanceBook"] }) {
  const { t } = useTranslation();
  const rows = listBookRows(book, useNow());
  const inCount = filterBookRows(rows, "in").length;
  const outCount = filterBookRows(rows, "out").length;
  const missingCount = filterBookRows(rows, "missing").length;
  const expectedCount = inCount + outCount + missingCount;

  if (expectedCount === 0) {
    return (
      <ListRow
        leading={<IconTile {...PRESENCE_TILES[book.isClosed ? "closed" : "noClass"]} />}
        title={t(book.isClosed ? "attendance.book.closedToday" : "attendance.book.noClassToday")}
      />
    );
  }
  return (
    <Column gap="sm">
      <Figure
        isCentered
        value={String(inCount + outCount)}
        unit={t("attendance.book.expectedCount", { count: expectedCount })}
      />
      <StatisticRow
        statistics={[
          { label: t("attendance.book.inClass"), value: String(inCount), color: "successText" },
          { label: t("attendance.presence.out"), value: String(outCount), color: "primaryText" },
          {
            label: t("attendance.presence.late"),
            value: String(missingCount),
            color: "warningText",
          },
        ]}
      />
    </Column>
  );
}
