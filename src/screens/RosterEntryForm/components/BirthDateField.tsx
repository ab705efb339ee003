import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import type { RosterEntryValues } from "../../../types/roster";
import { getSeoulDate } from "../../../utils/dates";
import { parseTypedDate } from "../../../utils/parseTypedDate";

function isBirthDate(text: string): boolean {
  const date = parseTypedDate(text);
  return date !== null && date <= getSeoulDate();
}

/** A text input, because a calendar would take a hundred taps to reach the year. */
export function BirthDateField({ control }: { control: Control<RosterEntryValues> }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="birthDate"
      validate={(text) => (isBirthDate(text) ? undefined : t("rosterRecord.invalidBirthDate"))}
    >
      {({ value, onChange, ...field }) => (
        <TextField
          label={t("rosterRecord.birthDate")}
          placeholder="20140315"
          inputMode="numeric"
          value={value ?? ""}
          onChange={(text) => onChange(text || null)}
          {...field}
        />
      )}
    </FormField>
  );
}
