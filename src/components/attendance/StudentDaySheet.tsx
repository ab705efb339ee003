import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useAddAttendanceEvent, useSetExcusedAbsence } from "../../hooks/api/useAttendanceBook";
import { useToday } from "../../hooks/time/useToday";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { isMissing } from "../../utils/attendance/book";
import type { DayRecords } from "../../utils/attendance/calendar";
import { getNextKind } from "../../utils/attendance/presence";
import { formatDate, getSeoulTime } from "../../utils/dates";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";
import { Column } from "../ui/Flex";
import { SwitchRow } from "../ui/SwitchRow";
import { DayEventList } from "./DayEventList";
import { EventCorrectionForm } from "./EventCorrectionForm";
import { EventForm, type EventValues } from "./EventForm";

type SheetStep =
  | { name: "list" }
  | { name: "add"; initialValues: EventValues }
  | { name: "correct"; event: Schemas["AttendanceEvent"] };

interface StudentDaySheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "action"> {
  student: { id: string; name: string };
  day: DayRecords;
}

/** Where a director adds, corrects and excuses one student's attendance on one day. */
export function StudentDaySheet({ student, day, action, ...sheetProps }: StudentDaySheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const path = { academyId: useCurrentAcademy().id, rosterEntryId: student.id, date: day.date };
  const addEvent = useAddAttendanceEvent();
  const setExcusedAbsence = useSetExcusedAbsence();
  const [step, setStep] = useState<SheetStep>({ name: "list" });
  const showList = () => setStep({ name: "list" });
  const nextKind = getNextKind(day.events);

  async function saveNewEvent(body: EventValues) {
    await addEvent.mutateAsync({ path, body });
    showList();
  }

  return (
    <Sheet
      title={`${student.name} · ${formatDate(day.date, "monthDay")}`}
      action={step.name === "list" ? action : { label: t("common.cancel"), onPress: showList }}
      {...sheetProps}
    >
      {step.name === "add" && (
        <EventForm
          initialValues={step.initialValues}
          note={t("attendance.event.addNote")}
          onSave={saveNewEvent}
        />
      )}
      {step.name === "correct" && <EventCorrectionForm event={step.event} onDone={showList} />}
      {step.name === "list" && (
        <Column gap="sm">
          <DayEventList day={day} onEventPress={(event) => setStep({ name: "correct", event })} />
          {(isMissing(day.presence) || day.presence === "excused") && (
            <SwitchRow
              title={t("attendance.event.excuse")}
              caption={t("attendance.event.excuseCaption")}
              isOn={day.presence === "excused"}
              onChange={(isExcused) => setExcusedAbsence.mutateAsync({ path, body: { isExcused } })}
            />
          )}
          {day.date <= today && (
            <Button
              icon="add"
              label={t(`attendance.event.add.${nextKind}`)}
              onPress={() =>
                setStep({ name: "add", initialValues: { kind: nextKind, time: getSeoulTime() } })
              }
            />
          )}
        </Column>
      )}
    </Sheet>
  );
}
