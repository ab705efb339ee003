import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Chip } from "../../../components/ui/Chip";
import { Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useSetClosure, useSetHolidayOpen } from "../../../hooks/api/useAcademyCalendar";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { showDialog } from "../../../state/dialog";
import { findClosureRange, getClosureReason } from "../../../utils/attendance/closures";
import { formatDate } from "../../../utils/dates";

interface ClosureRowsProps {
  days: Schemas["AcademyCalendarDay"][];
  day: Schemas["AcademyCalendarDay"];
  canEdit: boolean;
}

/** Why the day is closed, and the ways to open it. */
export function ClosureRows({ days, day, canEdit }: ClosureRowsProps) {
  const { t } = useTranslation();
  const academyId = useCurrentAcademy().id;
  const setClosure = useSetClosure();
  const setHolidayOpen = useSetHolidayOpen();
  const { date, isClosed, holidayName, closureNote } = day;

  function confirmChange(title: string) {
    return showDialog({
      title,
      message: t("classCalendar.notifyNote"),
      confirmLabel: t("common.confirm"),
    });
  }

  async function removeClosure(startDate: string, endDate: string) {
    const dates = [...new Set([startDate, endDate])]
      .map((other) => formatDate(other, "monthDay"))
      .join(" – ");
    if (!(await confirmChange(t("classCalendar.closure.removeTitle", { dates })))) return;
    await setClosure.mutateAsync({
      path: { academyId },
      body: { startDate, endDate, isClosed: false, note: "" },
    });
  }

  async function changeHoliday(isOpen: boolean) {
    if (
      !(await confirmChange(
        t(isOpen ? "classCalendar.holiday.openTitle" : "classCalendar.holiday.closeTitle"),
      ))
    )
      return;
    await setHolidayOpen.mutateAsync({ path: { academyId, date }, body: { isOpen } });
  }

  if (closureNote !== null) {
    const { startDate, endDate } = findClosureRange(days, date);
    return (
      <>
        <ListRow
          leading={<IconTile icon="moon" tone="danger" />}
          title={t("attendance.presence.closed")}
          caption={getClosureReason(day)}
        />
        {canEdit && (
          <Row wrap gap="sm">
            <Chip
              isCompact
              label={t("classCalendar.closure.removeDay")}
              onPress={() => removeClosure(date, date)}
            />
            {startDate < endDate && (
              <Chip
                isCompact
                label={t("classCalendar.closure.removeRange")}
                onPress={() => removeClosure(startDate, endDate)}
              />
            )}
          </Row>
        )}
      </>
    );
  }
  if (!holidayName) return null;
  return (
    <ListRow
      leading={<IconTile icon="flag" tone="danger" />}
      title={holidayName}
      caption={t(isClosed ? "classCalendar.holiday.closed" : "classCalendar.holiday.opened")}
      trailing={
        canEdit && (
          <Chip
            isCompact
            label={t(isClosed ? "classCalendar.holiday.open" : "classCalendar.holiday.close")}
            onPress={() => changeHoliday(isClosed)}
          />
        )
      }
    />
  );
}
