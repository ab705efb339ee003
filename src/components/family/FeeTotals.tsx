import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FeeItemValues } from "../../types/household";
import { parseFeeItems, validateDiscounts } from "../../utils/family/enrollmentForms";
import { sumFeeItems } from "../../utils/family/fees";
import { AmountRow } from "../money/AmountRow";
import { Banner } from "../ui/Banner";
import { Column } from "../ui/Flex";

/** The running totals of the `items` of the surrounding FormProvider. */
export function FeeTotals() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ items: FeeItemValues[] }>();
  const values = useWatch({ control, name: "items" });

  const error = validateDiscounts(values);
  if (error) return <Banner icon="alert-circle" tone="danger" message={error} />;

  const monthlyItems = parseFeeItems(values, "monthly");
  const items = [...monthlyItems, ...parseFeeItems(values, "oneTime")];
  return (
    <Column>
      {monthlyItems.length < items.length && (
        <AmountRow label={t("family.fees.firstMonthTotal")} amountKRW={sumFeeItems(items)} />
      )}
      <AmountRow
        isTotal
        label={t("family.fees.monthlyTotal")}
        amountKRW={sumFeeItems(monthlyItems)}
      />
    </Column>
  );
}
