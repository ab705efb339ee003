import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PresenceTag } from "../../../components/attendance/PresenceTag";
import { ClassProgressTag } from "../../../components/family/ClassProgressTag";
import { Tag } from "../../../components/ui/Tag";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { useNow } from "../../../hooks/time/useNow";
import { getPresence } from "../../../utils/attendance/presence";
import { getSeoulTime } from "../../../utils/dates";
import { countMinutes, type FamilyClassSession } from "../../../utils/family/classSessions";
import { isSameLink } from "../../../utils/family/fees";

const STARTING_SOON_MINUTES = 30;

/** The student's presence where the academy records it, and otherwise the class's progress. */
export function ClassTag({ classSession }: { classSession: FamilyClassSession }) {
  const { t } = useTranslation();
  const time = getSeoulTime(useNow());
  const { start, end } = classSession;
  const day = useTodayAttendance().childDays?.find((other) => isSameLink(other, classSession));
  const presence = day ? getClassPresence(day, classSession, time) : "untracked";
  if (presence !== "untracked" && presence !== "upcoming")
    return <PresenceTag presence={presence} />;

  const isStartingSoon =
    time < start && countMinutes({ start: time, end: start }) <= STARTING_SOON_MINUTES;
  if (isStartingSoon) return <Tag tone="accent" label={t("studentHome.startingSoon")} />;
  return <ClassProgressTag start={start} end={end} />;
}

function getClassPresence(
  day: Schemas["ChildAttendanceDay"],
  { label, start, end }: FamilyClassSession,
  time: string,
) {
  const latestEvent = day.events.at(-1);
  const hasLeftBeforeClass = latestEvent?.kind === "out" && getSeoulTime(latestEvent.at) < start;
  const events = hasLeftBeforeClass ? [] : day.events;
  return getPresence({ ...day, classes: [{ name: label, start, end }], events }, time);
}
