import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/forms/FormField";
import { MonthField } from "../../../components/forms/MonthField";
import { PaymentDayField } from "../../../components/roster/PaymentDayField";
import { Card } from "../../../components/ui/Card";
import { Section } from "../../../components/ui/Section";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { useIsInvoiced } from "../../../hooks/api/useFamilyPlanner";
import { useEnrollment } from "../../../hooks/api/useHousehold";
import type { RootStackParamList } from "../../../types/navigation";
import { formatDate } from "../../../utils/dates";
import { validateEndMonth } from "../../../utils/family/enrollmentForms";
import type { EnrollmentValues } from "../enrollmentValues";

export function PeriodSection({ params }: { params: RootStackParamList["EnrollmentForm"] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<EnrollmentValues>();
  const { childId, enrollmentId } = params;
  const firstChangeMonth = useEnrollment(childId, enrollmentId).enrollment?.feeChanges[0]?.month;
  const [academyId, paymentDay] = useWatch({ control, name: ["academyId", "paymentDay"] });
  const isInvoiced = useIsInvoiced({ childId, academyId });

  function validateStartMonth(startMonth: string) {
    if (!firstChangeMonth || startMonth < firstChangeMonth) return undefined;
    return t("family.enrollment.startAfterChange", {
      month: formatDate(firstChangeMonth, "yearMonth"),
    });
  }

  return (
    <Section title={t("family.enrollment.period")}>
      <Card gap="md">
        <FormField control={control} name="paymentDay">
          {({ value, onChange }) => (
            <PaymentDayField
              label={t("planner.due.paymentDay")}
              hint={t(isInvoiced ? "planner.due.billedHint" : "planner.due.paymentDayHint")}
              placeholder={t("planner.due.noPaymentDay")}
              value={value}
              onChange={onChange}
              onClear={() => onChange(null)}
            />
          )}
        </FormField>
        {paymentDay !== null && (
          <FormField control={control} name="isAutoPaid">
            {({ value, onChange }) => (
              <SwitchRow
                title={t("planner.due.autoPay")}
                caption={t("planner.due.autoPayHint")}
                isOn={value}
                onChange={onChange}
              />
            )}
          </FormField>
        )}
        <FormField control={control} name="startMonth" validate={validateStartMonth}>
          {({ value, onChange, error }) => (
            <MonthField
              error={error}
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
