import { addMinutes } from "date-fns/addMinutes";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PresenceTag } from "../../../components/attendance/PresenceTag";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { SUBJECT_TILES } from "../../../constants/domain";
import { useNow } from "../../../hooks/time/useNow";
import { getPresence } from "../../../utils/attendance/presence";
import { formatClassTime } from "../../../utils/attendance/text";
import { getSeoulTime } from "../../../utils/dates";

const STARTING_SOON_MINUTES = 30;

interface ClassRowProps {
  day: Schemas["ChildAttendanceDay"];
  scheduledClass: Schemas["ScheduledClass"];
}

export function ClassRow({ day, scheduledClass }: ClassRowProps) {
  return (
    <ListRow
      leading={<IconTile {...SUBJECT_TILES[day.subject]} />}
      title={day.academyName}
      caption={formatClassTime(scheduledClass)}
      trailing={<ClassTag day={day} scheduledClass={scheduledClass} />}
    />
  );
}

function ClassTag({ day, scheduledClass }: ClassRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const latestEvent = day.events.at(-1);
  const hasLeftBeforeClass =
    latestEvent?.kind === "out" && getSeoulTime(latestEvent.at) < scheduledClass.start;
  const presence = getPresence(
    { ...day, classes: [scheduledClass], events: hasLeftBeforeClass ? [] : day.events },
    getSeoulTime(now),
  );
  if (presence === "untracked") return null;
  if (presence !== "upcoming") return <PresenceTag presence={presence} />;

  const isStartingSoon =
    scheduledClass.start <= getSeoulTime(addMinutes(now, STARTING_SOON_MINUTES));
  return isStartingSoon && <Tag tone="accent" label={t("studentHome.startingSoon")} />;
}
