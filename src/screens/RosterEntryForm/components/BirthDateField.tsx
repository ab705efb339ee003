import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import type { RosterEntryValues } from "../../../types/roster";
import { getSeoulDate } from "../../../utils/dates";

/** Adds the hyphens of YYYY-MM-DD to a complete or partly typed date. */
function formatTypedDate(text: string): string {
  const digits = text.replace(/\D/g, "");
  return [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)].filter(Boolean).join("-");
}

function isBirthDate(text: string): boolean {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text)) && text <= getSeoulDate();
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
          placeholder="2014-03-15"
          inputMode="numeric"
          value={value ?? ""}
          onChange={(text) => onChange(formatTypedDate(text) || null)}
          {...field}
        />
      )}
    </FormField>
  );
}
