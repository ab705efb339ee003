import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { enumValues } from "../../../api/enumValues";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { ChipField } from "../../../components/forms/ChipField";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";

export interface AbsenceValues {
  kind: Schemas["AbsenceKind"];
  reason: Schemas["AbsenceReason"] | null;
  note: string;
}

export function AbsenceFields({ control }: { control: Control<AbsenceValues> }) {
  const { t } = useTranslation();
  const kinds = enumValues.AbsenceKind.map((value) => ({
    value,
    label: t(`absenceReports.form.kind.${value}`),
  }));
  const reasons = enumValues.AbsenceReason.map((value) => ({
    value,
    label: t(`absenceReports.reason.${value}`),
  }));
  return (
    <>
      <Card gap="lg">
        <FormField control={control} name="kind">
          {(field) => (
            <ChipField
              layout="segments"
              label={t("absenceReports.form.kindLabel")}
              options={kinds}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="reason" isRequired>
          {(field) => (
            <ChipField
              layout="segments"
              label={t("absenceReports.form.reasonLabel")}
              options={reasons}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="note">
          {(field) => (
            <TextField
              multiline
              label={t("absenceReports.form.note")}
              placeholder={t("absenceReports.form.notePlaceholder")}
              maxLength={fieldLimits.reportAbsence.note}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Footnote icon="notifications-outline">{t("absenceReports.form.footnote")}</Footnote>
    </>
  );
}
