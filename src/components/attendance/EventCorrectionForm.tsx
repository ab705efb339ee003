import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import {
  useCorrectAttendanceEvent,
  useDeleteAttendanceEvent,
} from "../../hooks/api/useAttendanceBook";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { confirmDeletion } from "../../state/dialog";
import { formatEvent } from "../../utils/attendance/text";
import { getSeoulTime } from "../../utils/dates";
import { EventForm, type EventValues } from "./EventForm";

interface EventCorrectionFormProps {
  event: Schemas["AttendanceEvent"];
  onDone: () => void;
}

export function EventCorrectionForm({ event, onDone }: EventCorrectionFormProps) {
  const { t } = useTranslation();
  const path = { academyId: useCurrentAcademy().id, eventId: event.id };
  const correctEvent = useCorrectAttendanceEvent();
  const deleteEvent = useDeleteAttendanceEvent();

  async function saveCorrection(body: EventValues) {
    await correctEvent.mutateAsync({ path, body });
    onDone();
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t("attendance.event.deleteTitle", { event: formatEvent(event) }),
    });
    if (!isConfirmed) return;
    await deleteEvent.mutateAsync({ path });
    onDone();
  }

  return (
    <EventForm
      initialValues={{ kind: event.kind, time: getSeoulTime(event.at) }}
      note={t("attendance.event.correctionNote")}
      onSave={saveCorrection}
      onDelete={confirmAndDelete}
    />
  );
}
