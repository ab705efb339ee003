import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Card } from "../../../components/ui/Card";
import { formatDate } from "../../../utils/dates";
import {
  formatBusinessNumber,
  normalizeBusinessNumber,
} from "../../../utils/verification/businessNumber";
import { parseTypedDate } from "../../../utils/parseTypedDate";
import {
  validateBusinessNumber,
  validateOpeningDate,
  type VerificationValues,
} from "../verificationValues";

export function BusinessFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<VerificationValues>();

  function getDateHint(text: string): string {
    const date = parseTypedDate(text);
    return date ? formatDate(date, "fullDate") : t("verification.form.openingDateHint");
  }

  return (
    <Card gap="lg">
      <FormField control={control} name="businessNo" isRequired validate={validateBusinessNumber}>
        {({ value, onChange, ...field }) => (
          <TextField
            label={t("verification.businessNo")}
            placeholder="000-00-00000"
            inputMode="numeric"
            maxLength={20}
            value={formatBusinessNumber(value)}
            onChange={(text) => onChange(normalizeBusinessNumber(text))}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="representativeName" isRequired>
        {(field) => (
          <TextField
            label={t("verification.representativeName")}
            maxLength={fieldLimits.submitVerification.representativeName}
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus("openingDateText")}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="openingDateText" isRequired validate={validateOpeningDate}>
        {(field) => (
          <TextField
            label={t("verification.openingDate")}
            placeholder={t("verification.form.openingDatePlaceholder")}
            hint={getDateHint(field.value)}
            inputMode="decimal"
            maxLength={20}
            {...field}
          />
        )}
      </FormField>
    </Card>
  );
}
