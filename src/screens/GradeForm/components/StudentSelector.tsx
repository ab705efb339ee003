import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { StudentPickerSheet } from "../../../components/roster/StudentPickerSheet";
import { Chip } from "../../../components/ui/Chip";
import { ChipRow } from "../../../components/ui/ChipRow";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Section } from "../../../components/ui/Section";
import { useSheet } from "../../../hooks/useSheet";
import type { Roster } from "../../../types/roster";

interface StudentSelectorProps {
  roster: Roster;
  selectedIds: string[];
  onSelect: (rosterEntryIds: string[]) => void;
}

export function StudentSelector({ roster, selectedIds, onSelect }: StudentSelectorProps) {
  const { t } = useTranslation();
  const pickerSheet = useSheet();
  const selectedIdSet = new Set(selectedIds);
  const activeEntries = roster.entries.filter(({ status }) => status === "active");

  function renderClassChip({ id, name }: Schemas["RosterClass"]) {
    const memberIds = activeEntries
      .filter(({ classIds }) => classIds.includes(id))
      .map((entry) => entry.id);
    if (memberIds.length === 0) return null;
    return (
      <Chip
        key={id}
        label={name}
        isSelected={memberIds.every((memberId) => selectedIdSet.has(memberId))}
        onPress={() => onSelect(memberIds)}
      />
    );
  }

  return (
    <Section title={t("grades.form.students")}>
      {roster.classes.length > 0 && (
        <ChipRow isScrollable>{roster.classes.map(renderClassChip)}</ChipRow>
      )}
      <LinkRow
        icon="people-outline"
        label={t("grades.form.chooseStudents")}
        onPress={pickerSheet.open}
      />
      <StudentPickerSheet {...pickerSheet.props} selectedIds={selectedIds} onConfirm={onSelect} />
    </Section>
  );
}
