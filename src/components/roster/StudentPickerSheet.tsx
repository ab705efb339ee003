import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRoster } from "../../hooks/api/useRoster";
import { useSelection } from "../../hooks/useSelection";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";
import { StudentPickerList } from "./StudentPickerList";

interface StudentPickerSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  selectedIds: string[];
  onConfirm: (rosterEntryIds: string[]) => unknown;
}

/** Selects active students one by one, by class, or all at once. */
export function StudentPickerSheet({
  selectedIds,
  onConfirm,
  isOpen,
  onClose,
}: StudentPickerSheetProps) {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  const selection = useSelection(selectedIds);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) selection.replaceIds(selectedIds);
  }

  async function confirmSelection() {
    await onConfirm([...selection.selectedIds]);
    onClose();
  }

  const count = selection.selectedIds.size;
  return (
    <Sheet
      hasVirtualList
      title={t("roster.picker.title")}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label={t("roster.picker.confirm", { count })}
          disabled={count === 0}
          onPress={confirmSelection}
        />
      }
    >
      <StudentPickerList query={query} roster={roster} selection={selection} />
    </Sheet>
  );
}
