import { useTranslation } from "react-i18next";
import { enumValues } from "../../api/enumValues";
import type { Schemas } from "../../api/types";
import { ChipField } from "../forms/ChipField";
import type { FieldProps } from "../forms/Field";

type PaymentMethodFieldProps = Pick<
  FieldProps<Schemas["PaymentMethod"] | null>,
  "value" | "onChange"
>;

/** The method is optional, and a second press clears it. */
export function PaymentMethodField({ value, onChange }: PaymentMethodFieldProps) {
  const { t } = useTranslation();
  return (
    <ChipField
      label={t("invoice.form.method")}
      options={enumValues.PaymentMethod.map((method) => ({
        value: method,
        label: t(`invoice.method.${method}`),
      }))}
      value={value}
      onChange={(method) => onChange(method === value ? null : method)}
    />
  );
}
