import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { RequestBody } from "../../../api/types";
import { ChipField } from "../../../components/forms/ChipField";
import { Field } from "../../../components/forms/Field";
import { FormField } from "../../../components/forms/FormField";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Button } from "../../../components/ui/Button";
import { ChipMultiSelect } from "../../../components/ui/ChipMultiSelect";
import { useAddMakeUpSession } from "../../../hooks/api/useAcademyCalendar";
import { useRoster } from "../../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { useStudentNames } from "../../../hooks/useStudentNames";
import { showSuccessToast } from "../../../state/toast";
import { NoteField } from "./NoteField";
import { SessionTimeFields } from "./SessionTimeFields";

interface MakeUpValues extends RequestBody<"moveClassSession"> {
  classId: string;
  rosterEntryIds: string[];
}

interface MakeUpSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  date: string;
}

export function MakeUpSheet({ date, ...sheetProps }: MakeUpSheetProps) {
  const { t } = useTranslation();
  const academyId = useCurrentAcademy().id;
  const { query, roster } = useRoster();
  const { formatStudentName } = useStudentNames();
  const addMakeUp = useAddMakeUpSession();
  const form = useForm<MakeUpValues>({
    defaultValues: {
      classId: "",
      rosterEntryIds: [],
      date,
      start: "14:00",
      end: "16:00",
      note: "",
    },
  });
  const { control } = form;
  const selectedClassId = useWatch({ control, name: "classId" });
  const students =
    roster?.entries.filter(
      ({ status, classIds }) => status === "active" && classIds.includes(selectedClassId),
    ) ?? [];

  async function submitMakeUp({ classId, rosterEntryIds, ...time }: MakeUpValues) {
    const chosenIds = rosterEntryIds.filter((id) => students.some((student) => student.id === id));
    await addMakeUp.mutateAsync({
      path: { academyId, classId },
      body: { ...time, rosterEntryIds: chosenIds.length > 0 ? chosenIds : null },
    });
    showSuccessToast(t("common.saved"));
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={t("classCalendar.makeUp.title")}
      isDirty={form.formState.isDirty}
      footer={<Button label={t("common.save")} onPress={form.handleSubmit(submitMakeUp)} />}
      {...sheetProps}
    >
      <FormProvider {...form}>
        <FormField control={control} name="classId" isRequired>
          {(field) => (
            <ChipField
              label={t("classCalendar.makeUp.class")}
              hint={roster?.classes.length === 0 ? t("classCalendar.makeUp.noClasses") : undefined}
              options={roster?.classes.map(({ id, name }) => ({ value: id, label: name })) ?? []}
              {...field}
            />
          )}
        </FormField>
        {!roster && <SectionFallback query={query} skeleton={<ListCardShape rowCount={1} />} />}
        <SessionTimeFields />
        {students.length > 0 && (
          <FormField control={control} name="rosterEntryIds">
            {({ value, onChange }) => (
              <Field
                label={t("classCalendar.makeUp.students")}
                hint={t("classCalendar.makeUp.studentsHint")}
              >
                <ChipMultiSelect
                  label={t("classCalendar.makeUp.students")}
                  options={students.map(({ id, name }) => ({
                    value: id,
                    label: formatStudentName(id, name),
                  }))}
                  values={value}
                  onChange={onChange}
                />
              </Field>
            )}
          </FormField>
        )}
        <NoteField />
      </FormProvider>
    </Sheet>
  );
}
