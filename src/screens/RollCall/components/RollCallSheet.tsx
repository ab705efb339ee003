import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ReportDecision } from "../../../components/attendance/ReportDecision";
import { ChipField } from "../../../components/forms/ChipField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { ContactRow } from "../../../components/roster/ContactRow";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { TextButton } from "../../../components/ui/TextButton";
import { useRoster } from "../../../hooks/api/useRoster";
import { useStudentNames } from "../../../hooks/useStudentNames";
import type { RollCallStudent } from "../../../utils/attendance/rollCall";
import type { MarkStudent } from "../useMarkActions";
import { useVisitorActions } from "../useVisitorActions";

interface RollCallSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  classSession: Schemas["ClassSession"];
  student: RollCallStudent;
  isFuture: boolean;
  onMark: MarkStudent;
}

/** One student's mark, the guardian's report and the numbers to call. */
export function RollCallSheet({
  classSession,
  student,
  isFuture,
  onMark,
  ...sheetProps
}: RollCallSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, report, isMarked } = student;
  const studentName = useStudentNames().formatStudentName(id, student.name);
  // An instructor's roster has no entry for a visitor.
  const contacts = useRoster().roster?.entries.find((entry) => entry.id === id)?.contacts;
  const canOpenCalendar = !student.isVisitor || contacts !== undefined;
  const { canChangeVisitors, removeVisitor } = useVisitorActions({
    date: classSession.date,
    classSessionId: classSession.id,
  });
  const statuses: Schemas["MarkStatus"][] = isFuture
    ? ["excused"]
    : ["present", "late", "absent", "excused"];

  function openCalendar() {
    sheetProps.onClose();
    navigation.navigate("StudentAttendance", { rosterEntryId: id, studentName: student.name });
  }

  function cancelVisit() {
    sheetProps.onClose();
    return removeVisitor(id);
  }

  return (
    <Sheet
      title={studentName}
      action={
        canOpenCalendar
          ? {
              icon: "calendar-outline",
              label: t("attendance.book.openCalendar"),
              onPress: openCalendar,
            }
          : undefined
      }
      {...sheetProps}
    >
      <Column>
        <ChipField
          layout="segments"
          label={t("attendance.book.filterLabel")}
          hint={t("rollCall.excusedHint")}
          options={statuses.map((value) => ({ value, label: t(`attendance.presence.${value}`) }))}
          value={statuses.find((status) => status === student.status) ?? null}
          onChange={(status) => onMark(student, status)}
        />
        <TextButton
          icon="arrow-undo-outline"
          label={t("rollCall.removeMark")}
          disabled={!isMarked}
          onPress={() => onMark(student, null)}
        />
      </Column>
      {report && <ReportDecision rosterEntryId={id} classSession={classSession} report={report} />}
      <Column>
        {contacts?.map((contact, index) => (
          <ContactRow key={index} contact={contact} />
        ))}
        {contacts?.length === 0 && (
          <Footnote icon="call-outline">{t("rollCall.noContacts")}</Footnote>
        )}
      </Column>
      {student.isVisitor && canChangeVisitors && (
        <TextButton color="dangerText" label={t("rollCall.visitor.remove")} onPress={cancelVisit} />
      )}
    </Sheet>
  );
}
