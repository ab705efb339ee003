import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { StackScreen } from "../../../components/layout/StackScreen";
import { VirtualList } from "../../../components/layout/VirtualList";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { CardSegment } from "../../../components/ui/CardSegment";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { Section } from "../../../components/ui/Section";
import { TextButton } from "../../../components/ui/TextButton";
import { useRoster } from "../../../hooks/api/useRoster";
import { useImportRoster } from "../../../hooks/api/useRosterImport";
import { useSelection } from "../../../hooks/useSelection";
import { useDeviceServices } from "../../../services/DeviceServices";
import { normalizeName } from "../../../utils/names";
import { useImportOptions } from "../useImportOptions";
import { useStepBack } from "../useStepBack";
import type { ImportResult } from "./DoneStep";
import { ImportedStudentRow } from "./ImportedStudentRow";
import { OptionCard } from "./OptionCard";
import { ProblemSection } from "./ProblemSection";

interface PreviewStepProps {
  table: Schemas["RosterImportTable"];
  preview: Schemas["RosterImportPreview"];
  onImported: (result: ImportResult) => void;
  onBack: () => void;
}

export function PreviewStep({ table, preview, onImported, onBack }: PreviewStepProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const { roster } = useRoster();
  const importRoster = useImportRoster();
  const students = useMemo(() => {
    const rosterNames = new Set(roster?.entries.map(({ name }) => normalizeName(name)));
    return preview.students.map((student) => ({
      ...student,
      id: String(student.rowNumber),
      hasNamesake: rosterNames.has(normalizeName(student.name)),
    }));
  }, [preview, roster]);
  const selection = useSelection(students.map(({ id }) => id));
  const options = useImportOptions(students);
  useStepBack(onBack);

  const selectedStudents = students.filter(({ id }) => selection.selectedIds.has(id));
  const count = selectedStudents.length;
  const namesakeIds = students.filter(({ hasNamesake }) => hasNamesake).map(({ id }) => id);
  const existingCount = preview.skippedRows.filter(
    ({ reason }) => reason === "alreadyOnRoster",
  ).length;
  const newClassNames = [...new Set(students.flatMap(({ classNames }) => classNames))].filter(
    (className) => roster?.classes.every(({ name }) => name !== className),
  );

  async function addStudents() {
    const { defaultEnrolledOn, defaultPaymentDay, paidRowNumbers } = options;
    const rowNumbers = selectedStudents.map(({ rowNumber }) => rowNumber);
    const { addedCount } = await importRoster.mutateAsync({
      table,
      rowNumbers,
      defaultEnrolledOn,
      defaultPaymentDay,
      paidRowNumbers,
    });
    haptics.play("success");
    onImported({ addedCount, hasNewClasses: newClassNames.length > 0 });
  }

  const header = (
    <Column gap="md">
      {existingCount > 0 && (
        <Banner
          icon="checkmark-circle"
          tone="success"
          message={t("rosterImport.preview.existing", { count: existingCount })}
        />
      )}
      {namesakeIds.length > 0 && (
        <Banner
          icon="people"
          message={t("rosterImport.preview.namesakes", { count: namesakeIds.length })}
          action={
            <TextButton
              color="warningText"
              label={t(
                `rosterImport.preview.${selection.areAllSelected(namesakeIds) ? "exclude" : "include"}`,
              )}
              onPress={() => selection.toggleIds(namesakeIds)}
            />
          }
        />
      )}
      {newClassNames.length > 0 && (
        <Banner
          icon="albums"
          tone="primary"
          message={t("rosterImport.preview.newClasses", { count: newClassNames.length })}
          caption={newClassNames.join(", ")}
        />
      )}
      <OptionCard options={options} />
      <ProblemSection {...preview} />
      {students.length > 0 && <Section title={t("rosterImport.preview.students", { count })} />}
    </Column>
  );

  return (
    <StackScreen
      title={t("rosterImport.preview.title")}
      footer={
        students.length > 0 && (
          <Button
            label={t("rosterImport.preview.submit", { count })}
            disabled={count === 0}
            onPress={addStudents}
          />
        )
      }
    >
      <VirtualList
        isContiguous
        items={students}
        header={header}
        emptyState={<EmptyState title={t("rosterImport.preview.empty")} />}
        renderItem={(student, index) => (
          <CardSegment isFirst={index === 0} isLast={index === students.length - 1}>
            <ImportedStudentRow
              student={student}
              isChecked={selection.selectedIds.has(student.id)}
              isPaid={options.paidRowNumbers.includes(student.rowNumber)}
              hasNamesake={student.hasNamesake}
              onToggle={() => selection.toggleIds([student.id])}
            />
          </CardSegment>
        )}
      />
    </StackScreen>
  );
}
