import { useTranslation } from "react-i18next";
import { PresenceTag } from "../../../components/attendance/PresenceTag";
import { ClassProgressTag } from "../../../components/family/ClassProgressTag";
import { Tag } from "../../../components/ui/Tag";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { useNow } from "../../../hooks/time/useNow";
import { findSessionPresence } from "../../../utils/attendance/linkedSessions";
import { getSeoulTime } from "../../../utils/dates";
import { countMinutes, type FamilyClassSession } from "../../../utils/family/classSessions";

const STARTING_SOON_MINUTES = 30;

/** The student's presence where the academy records it, and otherwise the class's progress. */
export function ClassTag({ classSession }: { classSession: FamilyClassSession }) {
  const { t } = useTranslation();
  const time = getSeoulTime(useNow());
  const { start, end } = classSession;
  const presence = findSessionPresence(useTodayAttendance().childDays, classSession);
  if (presence !== "unrecorded" && presence !== "upcoming")
    return <PresenceTag presence={presence} />;

  const isStartingSoon =
    time < start && countMinutes({ start: time, end: start }) <= STARTING_SOON_MINUTES;
  if (isStartingSoon) return <Tag tone="accent" label={t("studentHome.startingSoon")} />;
  return <ClassProgressTag start={start} end={end} />;
}
