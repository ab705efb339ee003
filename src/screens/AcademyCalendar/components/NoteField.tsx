import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Footnote } from "../../../components/ui/Footnote";

/** Edits the `note` of the surrounding FormProvider. */
export function NoteField() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ note: string }>();
  return (
    <>
      <FormField control={control} name="note">
        {(field) => (
          <TextField
            label={t("classCalendar.note")}
            maxLength={fieldLimits.setClosure.note}
            {...field}
          />
        )}
      </FormField>
      <Footnote icon="notifications-outline">{t("classCalendar.notifyNote")}</Footnote>
    </>
  );
}
