import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { RequestBody } from "../../../api/types";
import { DateField } from "../../../components/forms/DateField";
import { FormField } from "../../../components/forms/FormField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { useSetClosure } from "../../../hooks/api/useAcademyCalendar";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { showSuccessToast } from "../../../state/toast";
import { NoteField } from "./NoteField";

type ClosureValues = RequestBody<"setClosure">;

interface ClosureSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  date: string;
}

export function ClosureSheet({ date, ...sheetProps }: ClosureSheetProps) {
  const { t } = useTranslation();
  const path = { academyId: useCurrentAcademy().id };
  const setClosure = useSetClosure();
  const form = useForm<ClosureValues>({
    defaultValues: { startDate: date, endDate: date, isClosed: true, note: "" },
  });

  function changeStartDate(startDate: string) {
    form.setValue("startDate", startDate, { shouldDirty: true });
    if (form.getValues("endDate") < startDate) form.setValue("endDate", startDate);
  }

  function validateEndDate(endDate: string, { startDate }: ClosureValues) {
    return endDate < startDate ? t("classCalendar.closure.endBeforeStart") : undefined;
  }

  async function submitClosure(body: ClosureValues) {
    await setClosure.mutateAsync({ path, body });
    showSuccessToast(t("common.saved"));
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={t("classCalendar.closure.title")}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t("classCalendar.closure.submit")}
          onPress={form.handleSubmit(submitClosure)}
        />
      }
      {...sheetProps}
    >
      <FormProvider {...form}>
        <FormField control={form.control} name="startDate">
          {(field) => (
            <DateField
              label={t("classCalendar.closure.startDate")}
              {...field}
              onChange={changeStartDate}
            />
          )}
        </FormField>
        <FormField control={form.control} name="endDate" validate={validateEndDate}>
          {(field) => <DateField label={t("classCalendar.closure.endDate")} {...field} />}
        </FormField>
        <NoteField />
      </FormProvider>
    </Sheet>
  );
}
