import { memo } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PresenceTag } from "../../../components/attendance/PresenceTag";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { Avatar } from "../../../components/ui/Avatar";
import { Chip } from "../../../components/ui/Chip";
import { Column, Row } from "../../../components/ui/Flex";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { useAddAttendanceEvent } from "../../../hooks/api/useAttendanceBook";
import { useAttendanceDate } from "../../../hooks/time/useAttendanceDate";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { showSuccessToast } from "../../../state/toast";
import { isMissing } from "../../../utils/attendance/book";
import { getNextKind } from "../../../utils/attendance/presence";
import { formatEvent } from "../../../utils/attendance/text";
import { getSeoulTime } from "../../../utils/dates";

type BookEntry = Schemas["AttendanceBookEntry"];

interface StudentRowProps extends BookEntry {
  displayName: string;
  status?: Schemas["AttendanceStatus"];
  isToday: boolean;
  onPress: (rosterEntryId: string) => void;
}

/** Takes the row's fields as props, because they keep their identity when the book is refreshed. */
export const StudentRow = memo(function StudentRow({
  displayName,
  status,
  isToday,
  onPress,
  ...row
}: StudentRowProps) {
  // Renders the memoized row again when the language changes.
  useTranslation();
  const { name, events } = row;
  const hasShortcut =
    isToday && (getNextKind(events) === "out" || (status !== undefined && isMissing(status)));
  const eventTags = events.map((event) => (
    <Tag
      key={event.id}
      tone={PRESENCE_TILES[event.kind].tone}
      label={formatEvent(event, "clockTime")}
    />
  ));

  return (
    <Row gap="sm">
      <Column fill>
        <ListRow
          leading={<Avatar name={name} />}
          title={displayName}
          tags={
            <>
              {status && (status !== "present" || events.length === 0) && (
                <PresenceTag presence={status} />
              )}
              {eventTags}
            </>
          }
          hasChevron={!hasShortcut}
          onPress={() => onPress(row.id)}
        />
      </Column>
      {/* The key keeps a running request from passing to another student when the row is recycled. */}
      {hasShortcut && <RecordNowChip key={row.id} row={{ ...row, name: displayName }} />}
    </Row>
  );
});

function RecordNowChip({ row: { id, name, events } }: { row: BookEntry }) {
  const { t } = useTranslation();
  const academyId = useCurrentAcademy().id;
  const date = useAttendanceDate();
  const addEvent = useAddAttendanceEvent();
  const kind = getNextKind(events);

  async function recordEvent() {
    await addEvent.mutateAsync({
      path: { academyId, rosterEntryId: id, date },
      body: { kind, time: getSeoulTime() },
    });
    showSuccessToast(t(`attendance.book.recorded.${kind}`, { name }));
  }

  return (
    <Chip
      isCompact
      icon="add"
      label={t(`attendance.kind.${kind}`)}
      aria-label={t(`attendance.book.recordNow.${kind}`, { name })}
      onPress={recordEvent}
    />
  );
}
