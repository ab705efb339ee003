import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/forms/FormField";
import { MonthField } from "../../../components/forms/MonthField";
import { Card } from "../../../components/ui/Card";
import { Section } from "../../../components/ui/Section";
import { validateEndMonth } from "../../../utils/family/enrollmentForms";
import type { EnrollmentValues } from "../useEnrollmentForm";

export function PeriodSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<EnrollmentValues>();

  return (
    <Section title={t("family.enrollment.period")}>
      <Card gap="md">
        <FormField control={control} name="startMonth">
          {({ value, onChange }) => (
            <MonthField
              label={t("family.enrollment.startMonth")}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
        <FormField control={control} name="endMonth" validate={validateEndMonth}>
          {({ value, onChange, error }) => (
            <MonthField
              label={t("family.enrollment.endMonth")}
              placeholder={t("family.enrollment.ongoing")}
              error={error}
              value={value}
              onChange={onChange}
              onClear={() => onChange(null)}
            />
          )}
        </FormField>
      </Card>
    </Section>
  );
}
