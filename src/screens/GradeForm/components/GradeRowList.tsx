import type { ReactNode } from "react";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormList } from "../../../components/layout/FormList";
import { CardSegment } from "../../../components/ui/CardSegment";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { SPACE } from "../../../constants/theme";
import { useStudentNames } from "../../../hooks/useStudentNames";
import type { Roster } from "../../../types/roster";
import {
  findNextScoreIndex,
  selectRows,
  validateRows,
  type GradeFormValues,
} from "../../../utils/grades/form";
import { useScoreFocus } from "../useScoreFocus";
import { GradeInputRow } from "./GradeInputRow";
import { StudentSelector } from "./StudentSelector";

interface GradeRowListProps {
  form: UseFormReturn<GradeFormValues>;
  roster: Roster;
  header: ReactNode;
}

export function GradeRowList({ form: { control, getValues }, roster, header }: GradeRowListProps) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const { setScoreInput, focusScore } = useScoreFocus();
  const { fields: rows, replace } = useFieldArray({
    control,
    name: "rows",
    rules: { validate: () => validateRows(getValues()) },
  });

  function selectStudents(rosterEntryIds: string[]) {
    replace(selectRows(getValues("rows"), roster.entries, rosterEntryIds));
  }

  return (
    <FormList
      items={rows}
      renderItem={({ rosterEntryId, name, isPreschool }, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <GradeInputRow
            control={control}
            name={name}
            displayName={formatStudentName(rosterEntryId, name)}
            isPreschool={isPreschool}
            index={index}
            nextScoreIndex={findNextScoreIndex(rows, index)}
            setScoreInput={setScoreInput}
            focusScore={focusScore}
          />
        </CardSegment>
      )}
      header={
        <Column gap="md" style={rows.length > 0 && styles.header}>
          {header}
          <StudentSelector
            roster={roster}
            selectedIds={rows.map(({ rosterEntryId }) => rosterEntryId)}
            onSelect={selectStudents}
          />
        </Column>
      }
      footer={
        <Column gap="md" style={styles.footer}>
          {rows.some(({ isPreschool }) => isPreschool) && (
            <Footnote>{t("grades.form.preschoolNote")}</Footnote>
          )}
          <Footnote icon="lock-closed-outline">{t("grades.form.footnote")}</Footnote>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
});
