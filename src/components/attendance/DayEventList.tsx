import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import type { DayRecords } from "../../utils/attendance/calendar";
import { formatEvent } from "../../utils/attendance/text";
import { Column } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { PRESENCE_TILES } from "./presenceTiles";

interface DayEventListProps {
  day: DayRecords;
  onEventPress?: (event: Schemas["AttendanceEvent"]) => void;
}

/** A day's arrivals and departures, or the reason why it has none. */
export function DayEventList({ day: { presence, events }, onEventPress }: DayEventListProps) {
  const { t } = useTranslation();
  if (presence !== "in" && presence !== "out") {
    return (
      <ListRow
        leading={<IconTile {...PRESENCE_TILES[presence]} />}
        title={t(`attendance.presence.${presence}`)}
        caption={t(`attendance.calendar.emptyDay.${presence}`)}
      />
    );
  }

  return (
    <Column>
      {events.map((event) => (
        <ListRow
          key={event.id}
          leading={<IconTile {...PRESENCE_TILES[event.kind]} />}
          title={formatEvent(event)}
          caption={
            event.distanceM === null
              ? t("attendance.event.manual")
              : t("attendance.event.scanned", { distanceM: event.distanceM })
          }
          tags={event.isCorrected && <Tag label={t("attendance.event.corrected")} />}
          onPress={onEventPress && (() => onEventPress(event))}
        />
      ))}
    </Column>
  );
}
