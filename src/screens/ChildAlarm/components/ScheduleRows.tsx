import { useTranslation } from "react-i18next";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { useFamilyClassSessions } from "../../../hooks/api/useFamilyPlanner";
import { useAttendanceDate } from "../../../hooks/time/useAttendanceDate";
import { useNow } from "../../../hooks/time/useNow";
import { findLastRecord, findNextClass } from "../../../utils/childAlarm";
import { formatInstant, formatTimeOfDay, getSeoulDate, getSeoulTime } from "../../../utils/dates";

/** Where the child was last recorded today, and where they are expected next. */
export function ScheduleRows({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = getSeoulDate(now);
  const attendanceDate = useAttendanceDate();
  const { classSessions } = useFamilyClassSessions([today]);
  const days = useTodayAttendance().childDays?.filter((day) => day.childId === childId);
  if (!days) return null;

  const record = findLastRecord(days);
  const plannedSessions = classSessions.filter((planned) => planned.childId === childId);
  // From midnight until the attendance day changes, `days` hold the classes of yesterday.
  const currentDays = attendanceDate === today ? days : [];
  const nextClass = findNextClass(currentDays, getSeoulTime(now), plannedSessions);
  return (
    <>
      <ListRow
        leading={<IconTile icon="checkmark-circle" tone={record ? "success" : "neutral"} />}
        title={t("alarm.guardian.lastRecord.title")}
        caption={
          record
            ? t(`alarm.guardian.lastRecord.${record.kind}`, {
                academy: record.academyName,
                time: formatInstant(record.at, "time"),
              })
            : t("alarm.guardian.lastRecord.none")
        }
      />
      <ListRow
        leading={<IconTile icon="time" tone={nextClass ? "primary" : "neutral"} />}
        title={t("alarm.guardian.nextClass.title")}
        caption={
          nextClass
            ? t("alarm.guardian.nextClass.at", {
                academy: nextClass.academyName,
                time: formatTimeOfDay(nextClass.start),
              })
            : t("alarm.guardian.nextClass.none")
        }
      />
    </>
  );
}
