import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import type { RosterEntry } from "../../types/roster";
import { getSeoulDate } from "../../utils/dates";
import type { ClassChange } from "../../utils/roster/datedChanges";

const excludeIds = (ids: string[], excludedIds: string[]) =>
  ids.filter((id) => !excludedIds.includes(id));

export function useClassChange(entries: RosterEntry[]) {
  const { t } = useTranslation();
  const { id: academyId } = useCurrentAcademy();
  const [change, setChange] = useState<ClassChange>(() => ({
    fromDate: getSeoulDate(),
    addedClassIds: [],
    removedClassIds: [],
  }));
  const hasChange = change.addedClassIds.length + change.removedClassIds.length > 0;
  const submitEdit = useSubmitEdit(hasChange);

  function saveChange() {
    const body = { ...change, rosterEntryIds: entries.map(({ id }) => id) };
    submitEdit({
      operationId: "changeRosterClasses",
      input: { path: { academyId }, body },
      label: t("rosterRecord.classChange.title"),
    });
  }

  return {
    change,
    canSave: hasChange && entries.length > 0,
    saveChange,
    setFromDate: (fromDate: string) => setChange({ ...change, fromDate }),
    setAddedClassIds: (ids: string[]) =>
      setChange({
        ...change,
        addedClassIds: ids,
        removedClassIds: excludeIds(change.removedClassIds, ids),
      }),
    setRemovedClassIds: (ids: string[]) =>
      setChange({
        ...change,
        removedClassIds: ids,
        addedClassIds: excludeIds(change.addedClassIds, ids),
      }),
  };
}
