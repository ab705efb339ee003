import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import type { DayRecords } from "../../utils/attendance/calendar";
import {
  formatAbsenceReport,
  formatClassName,
  formatClassTime,
  formatEvent,
} from "../../utils/attendance/text";
import { Column } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { DecisionTag } from "./DecisionTag";
import { PresenceTag } from "./PresenceTag";
import { SessionKindTag } from "./SessionKindTag";
import { PRESENCE_TILES } from "./presenceTiles";

interface DayEventListProps {
  day: DayRecords;
  /** Returns what a press on the session does, if anything. */
  getSessionAction?: (classSession: Schemas["StudentSession"]) => (() => void) | undefined;
  onEventPress?: (event: Schemas["AttendanceEvent"]) => void;
}

/** A student's day: the status of each session, then the arrivals and departures. */
export function DayEventList({
  day: { classSessions, events },
  getSessionAction,
  onEventPress,
}: DayEventListProps) {
  const { t } = useTranslation();
  if (classSessions.length + events.length === 0) {
    return (
      <ListRow
        leading={<IconTile {...PRESENCE_TILES.noClass} />}
        title={t("attendance.presence.noClass")}
        caption={t("attendance.calendar.noClass")}
      />
    );
  }

  return (
    <Column>
      {classSessions.map((classSession) => (
        <StudentSessionRow
          key={classSession.id}
          classSession={classSession}
          onPress={getSessionAction?.(classSession)}
        />
      ))}
      {events.map((event) => (
        <ListRow
          key={event.id}
          leading={<IconTile {...PRESENCE_TILES[event.kind]} />}
          title={formatEvent(event)}
          caption={t(`attendance.event.source.${event.source}`, { distanceM: event.distanceM })}
          tags={event.isCorrected && <Tag label={t("attendance.event.corrected")} />}
          onPress={onEventPress && (() => onEventPress(event))}
        />
      ))}
    </Column>
  );
}

interface StudentSessionRowProps {
  classSession: Schemas["StudentSession"];
  onPress?: () => void;
}

function StudentSessionRow({ classSession, onPress }: StudentSessionRowProps) {
  const { status, note, report } = classSession;
  return (
    <ListRow
      leading={<IconTile icon="school" tone={PRESENCE_TILES[status].tone} />}
      title={formatClassName(classSession)}
      caption={[formatClassTime(classSession), note, report && formatAbsenceReport(report)]
        .filter(Boolean)
        .join("\n")}
      tags={
        <>
          <SessionKindTag classSession={classSession} />
          {report && <DecisionTag report={report} />}
        </>
      }
      trailing={<PresenceTag presence={status} />}
      onPress={onPress}
    />
  );
}
