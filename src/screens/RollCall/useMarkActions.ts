import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useStudentNames } from "../../hooks/useStudentNames";
import { showDialog } from "../../state/dialog";
import { enqueueEdit } from "../../sync/editQueue";
import type { RootStackParamList } from "../../types/navigation";
import type { RollCallStudent } from "../../utils/attendance/rollCall";

/** Null removes the mark. */
export type MarkStudent = (
  student: { id: string; name: string },
  status: Schemas["MarkStatus"] | null,
) => void;

/** A longer list would not fit the dialog. The screen behind it has every name. */
const MAX_LISTED_NAME_COUNT = 30;

/** `markStudent` keeps its identity, so memoized rows can take it. */
export function useMarkActions({ date, classSessionId }: RootStackParamList["RollCall"]) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const academyId = useCurrentAcademy().id;
  const path = useMemo(
    () => ({ academyId, date, classSessionId }),
    [academyId, date, classSessionId],
  );

  const markStudent = useCallback<MarkStudent>(
    ({ id, name }, status) => {
      const body = { marks: [{ rosterEntryId: id, status }] };
      enqueueEdit({ operationId: "updateRollCall", input: { path, body }, label: name });
    },
    [path],
  );

  async function markAllPresent(students: RollCallStudent[]) {
    const names = students
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(({ id, name }) => formatStudentName(id, name))
      .join(", ");
    const otherCount = students.length - MAX_LISTED_NAME_COUNT;
    const isConfirmed = await showDialog({
      title: t("rollCall.confirmTitle", { count: students.length }),
      message: otherCount > 0 ? t("rollCall.namesAndOthers", { names, count: otherCount }) : names,
      confirmLabel: t("rollCall.confirm"),
    });
    if (!isConfirmed) return;
    const marks = students.map(({ id }) => ({ rosterEntryId: id, status: "present" as const }));
    enqueueEdit({
      operationId: "updateRollCall",
      input: { path, body: { marks, keepsRecords: true } },
      label: t("rollCall.markRemaining", { count: students.length }),
    });
  }

  return { markStudent, markAllPresent };
}
