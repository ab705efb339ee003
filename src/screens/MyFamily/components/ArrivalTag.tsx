import { useTranslation } from "react-i18next";
import { PresenceTag } from "../../../components/attendance/PresenceTag";
import { ClassProgressTag } from "../../../components/family/ClassProgressTag";
import { Tag } from "../../../components/ui/Tag";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { findSessionPresence } from "../../../utils/attendance/linkedSessions";
import { formatTimeOfDay, getSeoulTime } from "../../../utils/dates";
import { countMinutes, type FamilyClassSession } from "../../../utils/family/classSessions";
import { isSameLink } from "../../../utils/family/fees";

/** A check-in or check-out this close to a class belongs to it. */
const EVENT_MARGIN_MINUTES = 60;

/** The child's status at one of today's classes, with the time of a check-in or check-out. */
export function ArrivalTag({ classSession }: { classSession: FamilyClassSession }) {
  const { t } = useTranslation();
  const { start, end } = classSession;
  const { childDays } = useTodayAttendance();
  const presence = findSessionPresence(childDays, classSession);
  if (presence === "unrecorded" || presence === "upcoming")
    return <ClassProgressTag start={start} end={end} />;
  if (presence !== "present") return <PresenceTag presence={presence} />;

  const day = childDays?.find((other) => isSameLink(other, classSession));
  const event = day?.events
    .map(({ kind, at }) => ({ kind, time: getSeoulTime(at) }))
    .filter(({ kind, time }) =>
      kind === "in"
        ? time < end && countMinutes({ start: time, end: start }) <= EVENT_MARGIN_MINUTES
        : time > start && countMinutes({ start: end, end: time }) <= EVENT_MARGIN_MINUTES,
    )
    .at(-1);
  if (!event) return <PresenceTag presence={presence} />;

  const time = formatTimeOfDay(event.time, "clockTime");
  return (
    <Tag
      tone={event.kind === "in" ? "success" : "neutral"}
      label={t(`planner.today.${event.kind}`, { time })}
    />
  );
}
