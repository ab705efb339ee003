import { useRef } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import type { Schemas } from "../../../api/types";
import { StudentPickerSheet } from "../../../components/roster/StudentPickerSheet";
import { Card } from "../../../components/ui/Card";
import { Chip } from "../../../components/ui/Chip";
import { ChipRow } from "../../../components/ui/ChipRow";
import { Footnote } from "../../../components/ui/Footnote";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Section } from "../../../components/ui/Section";
import { useSheet } from "../../../hooks/useSheet";
import type { Roster } from "../../../types/roster";
import { selectRows, validateRows, type GradeFormValues } from "../../../utils/grades/form";
import { GradeInputRow } from "./GradeInputRow";

export function GradeRowsSection({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const pickerSheet = useSheet();
  // The form's setFocus runs in a timeout, so a fast next keystroke would reach the previous row.
  const scoreInputsRef = useRef<(TextInput | null)[]>([]);
  const { control, getValues } = useFormContext<GradeFormValues>();
  const { fields: rows, replace } = useFieldArray({
    control,
    name: "rows",
    rules: { validate: validateRows },
  });
  const selectedIds = rows.map(({ rosterEntryId }) => rosterEntryId);
  const activeEntries = roster.entries.filter(({ status }) => status === "active");

  function selectStudents(rosterEntryIds: string[]) {
    replace(selectRows(getValues("rows"), roster.entries, rosterEntryIds));
  }

  function renderClassChip({ id, name }: Schemas["RosterClass"]) {
    const memberIds = activeEntries
      .filter(({ classIds }) => classIds.includes(id))
      .map((entry) => entry.id);
    if (memberIds.length === 0) return null;
    return (
      <Chip
        key={id}
        label={name}
        isSelected={memberIds.every((memberId) => selectedIds.includes(memberId))}
        onPress={() => selectStudents(memberIds)}
      />
    );
  }

  /** Returns undefined for the last row that takes a score. */
  function createFocusAction(rowIndex: number) {
    const nextIndex = rows.findIndex((row, index) => index > rowIndex && !row.isPreschool);
    return nextIndex === -1 ? undefined : () => scoreInputsRef.current[nextIndex]?.focus();
  }

  return (
    <Section title={t("grades.form.students")}>
      {roster.classes.length > 0 && (
        <ChipRow isScrollable>{roster.classes.map(renderClassChip)}</ChipRow>
      )}
      <Card gap="md">
        {rows.map((row, index) => (
          <GradeInputRow
            key={row.id}
            row={row}
            index={index}
            scoreInputRef={(input) => {
              scoreInputsRef.current[index] = input;
            }}
            onFocusNext={createFocusAction(index)}
          />
        ))}
        {rows.some(({ isPreschool }) => isPreschool) && (
          <Footnote>{t("grades.form.preschoolNote")}</Footnote>
        )}
        <LinkRow
          icon="people-outline"
          label={t("grades.form.chooseStudents")}
          onPress={pickerSheet.open}
        />
      </Card>
      <StudentPickerSheet
        {...pickerSheet.props}
        selectedIds={selectedIds}
        onConfirm={selectStudents}
      />
    </Section>
  );
}
