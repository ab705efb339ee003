import { FormProvider, useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { Schemas } from "../../api/types";
import { useDeleteClass, useListing, useSaveClass } from "../../hooks/api/useListing";
import { confirmDeletion } from "../../state/dialog";
import { WEEKDAYS, getSeoulDate } from "../../utils/dates";
import {
  expandSchedules,
  groupSlots,
  type ClassSchedule,
} from "../../utils/listing/classSchedules";
import { DateField } from "../forms/DateField";
import { FormField } from "../forms/FormField";
import { TextField } from "../forms/TextField";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";
import { ScheduleFields } from "./ScheduleFields";

const NEW_SCHEDULE: ClassSchedule = { weekdays: [], start: "16:00", end: "18:00" };
const MAX_SCHEDULE_COUNT = fieldLimits.saveClass.slots / WEEKDAYS.length;

interface ClassValues {
  name: string;
  schedules: ClassSchedule[];
  fromDate: string | null;
}

interface ClassSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  /** A new class has no name, and an imported one has no slots. */
  timetableClass: Schemas["TimetableClass"];
}

export function ClassSheet({ timetableClass, ...sheetProps }: ClassSheetProps) {
  const { t } = useTranslation();
  const { id, name, slots, fromDate = null } = timetableClass;
  const form = useForm<ClassValues>({
    defaultValues: {
      name,
      fromDate,
      schedules: slots.length > 0 ? groupSlots(slots) : [NEW_SCHEDULE],
    },
  });
  const { control, formState, handleSubmit } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "schedules" });
  const classes = useListing().data?.classes ?? [];
  const saveClass = useSaveClass();
  const deleteClass = useDeleteClass();
  const isNew = name === "";

  function validateName(text: string) {
    const isDuplicate = classes.some((other) => other.id !== id && other.name === text.trim());
    return isDuplicate ? t("listing.timetable.duplicateName") : undefined;
  }

  function validateFromDate(date: string) {
    return !isNew && date < getSeoulDate() ? t("listing.timetable.pastFromDate") : undefined;
  }

  async function submitClass(values: ClassValues) {
    await saveClass.mutateAsync({
      savedValues: { id, name, slots, fromDate },
      values: {
        id,
        name: values.name,
        slots: expandSchedules(values.schedules),
        fromDate: values.fromDate,
      },
    });
    sheetProps.onClose();
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t("listing.timetable.deleteTitle"),
      message: t("listing.timetable.deleteMessage", { name }),
    });
    if (!isConfirmed) return;
    await deleteClass.mutateAsync(id);
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={t(isNew ? "listing.timetable.add" : "listing.timetable.edit")}
      action={
        isNew
          ? undefined
          : { label: t("common.delete"), color: "dangerText", onPress: confirmAndDelete }
      }
      isDirty={formState.isDirty}
      footer={<Button label={t("common.save")} onPress={handleSubmit(submitClass)} />}
      {...sheetProps}
    >
      <FormField control={control} name="name" isRequired validate={validateName}>
        {(field) => (
          <TextField
            label={t("listing.timetable.name")}
            placeholder={t("listing.timetable.namePlaceholder")}
            maxLength={fieldLimits.saveClass.name}
            {...field}
          />
        )}
      </FormField>
      <FormProvider {...form}>
        {fields.map((field, index) => (
          <ScheduleFields
            key={field.id}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </FormProvider>
      {fields.length < MAX_SCHEDULE_COUNT && (
        <Button
          variant="dashed"
          icon="add"
          label={t("listing.timetable.addSchedule")}
          onPress={() => append(NEW_SCHEDULE, { shouldFocus: false })}
        />
      )}
      <FormField control={control} name="fromDate" validate={validateFromDate}>
        {(field) => (
          <DateField
            label={t("listing.timetable.fromDate")}
            placeholder={t("listing.timetable.fromNow")}
            hint={isNew ? undefined : t("listing.timetable.fromDateHint")}
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
