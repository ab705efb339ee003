import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useAddAttendanceEvent } from "../../hooks/api/useAttendanceBook";
import { useAttendanceDate } from "../../hooks/time/useAttendanceDate";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useStudentNames } from "../../hooks/useStudentNames";
import { getDefaultEventTime, type DayRecords } from "../../utils/attendance/calendar";
import { getNextKind } from "../../utils/attendance/presence";
import { formatDate } from "../../utils/dates";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";
import { Column } from "../ui/Flex";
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

/** Where a member adds and corrects one student's events of a day, and opens its roll calls. */
export function StudentDaySheet({ student, day, action, ...sheetProps }: StudentDaySheetProps) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const navigation = useNavigation();
  const today = useAttendanceDate();
  const academy = useCurrentAcademy();
  const path = { academyId: academy.id, rosterEntryId: student.id, date: day.date };
  const addEvent = useAddAttendanceEvent();
  const [step, setStep] = useState<SheetStep>({ name: "list" });
  const showList = () => setStep({ name: "list" });
  const nextKind = getNextKind(day.events);

  async function saveNewEvent(body: EventValues) {
    await addEvent.mutateAsync({ path, body });
    showList();
  }

  function getRollCallAction({ id, date, classId }: Schemas["ClassSession"]) {
    const isOwnClass =
      academy.role !== "instructor" || academy.classes.some((own) => own.id === classId);
    if (!isOwnClass) return undefined;
    return () => {
      sheetProps.onClose();
      navigation.navigate("RollCall", { date, classSessionId: id });
    };
  }

  return (
    <Sheet
      title={`${formatStudentName(student.id, student.name)} · ${formatDate(day.date, "monthDay")}`}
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
          <DayEventList
            day={day}
            getSessionAction={getRollCallAction}
            onEventPress={(event) => setStep({ name: "correct", event })}
          />
          {day.date <= today && (
            <Button
              icon="add"
              label={t(`attendance.event.add.${nextKind}`)}
              onPress={() =>
                setStep({
                  name: "add",
                  initialValues: {
                    kind: nextKind,
                    time: getDefaultEventTime(day, nextKind, today),
                  },
                })
              }
            />
          )}
        </Column>
      )}
    </Sheet>
  );
}
