import { useTranslation } from "react-i18next";
import { DateField } from "../../../components/forms/DateField";
import { PaymentDayField } from "../../../components/roster/PaymentDayField";
import { Card } from "../../../components/ui/Card";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { formatDate } from "../../../utils/dates";
import type { ImportOptions } from "../useImportOptions";

export function OptionCard({ options }: { options: ImportOptions }) {
  const { t } = useTranslation();
  const { needsEnrolledOn, needsPaymentDay, pastDueCount, arePastFeesPaid } = options;
  if (!needsEnrolledOn && !needsPaymentDay && pastDueCount === 0) return null;

  return (
    <Card gap="md">
      {needsEnrolledOn && (
        <DateField
          label={t("rosterImport.preview.defaultEnrolledOn")}
          value={options.defaultEnrolledOn}
          onChange={options.setDefaultEnrolledOn}
        />
      )}
      {needsPaymentDay && (
        <PaymentDayField
          label={t("rosterImport.preview.defaultPaymentDay")}
          value={options.defaultPaymentDay}
          onChange={options.setDefaultPaymentDay}
        />
      )}
      {pastDueCount > 0 && (
        <SwitchRow
          title={t("rosterImport.pastFees.title", { month: formatDate(options.today, "month") })}
          caption={t(`rosterImport.pastFees.${arePastFeesPaid ? "paid" : "unpaid"}`)}
          isOn={arePastFeesPaid}
          onChange={options.setArePastFeesPaid}
        />
      )}
    </Card>
  );
}
