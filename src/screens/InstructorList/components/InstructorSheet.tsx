import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { useDeleteInstructor, useSaveInstructor } from "../../../hooks/api/useListing";
import { confirmDeletion } from "../../../state/dialog";

interface InstructorSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  /** A new instructor has an empty name. */
  instructor: Schemas["Instructor"];
}

export function InstructorSheet({ instructor, ...sheetProps }: InstructorSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({ defaultValues: instructor });
  const saveInstructor = useSaveInstructor();
  const deleteInstructor = useDeleteInstructor();
  const isNew = instructor.name === "";

  async function submitInstructor(values: Schemas["Instructor"]) {
    await saveInstructor.mutateAsync({ savedValues: instructor, values });
    sheetProps.onClose();
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t("listing.instructors.deleteTitle", { name: instructor.name }),
    });
    if (!isConfirmed) return;
    await deleteInstructor.mutateAsync(instructor.id);
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={t(isNew ? "listing.instructors.add" : "listing.instructors.edit")}
      action={
        isNew
          ? undefined
          : { label: t("common.delete"), color: "dangerText", onPress: confirmAndDelete }
      }
      isDirty={formState.isDirty}
      footer={<Button label={t("common.save")} onPress={handleSubmit(submitInstructor)} />}
      {...sheetProps}
    >
      <FormField control={control} name="name" isRequired>
        {(field) => (
          <TextField
            label={t("listing.instructors.name")}
            hint={t("listing.instructors.nameHint")}
            maxLength={fieldLimits.saveInstructor.name}
            autoCorrect={false}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="subject" isRequired>
        {(field) => (
          <TextField
            label={t("listing.instructors.subject")}
            placeholder={t("listing.instructors.subjectPlaceholder")}
            maxLength={fieldLimits.saveInstructor.subject}
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
