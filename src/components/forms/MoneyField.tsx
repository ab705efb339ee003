import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatMoneyInput, formatNumber, parseMoney } from "../../utils/money";
import type { FieldProps } from "./Field";
import { TextField, type TextFieldProps } from "./TextField";

type MoneyFieldProps = FieldProps<number | null> & Omit<TextFieldProps, "value" | "onChange">;

function parseFieldText(text: string): number | null {
  return text.trim() === "" ? null : (parseMoney(text) ?? NaN);
}

/** An amount in KRW: null while the field is empty, NaN while its text is not an amount. */
export function MoneyField({ value, onChange, ...props }: MoneyFieldProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const valueText = value === null || Number.isNaN(value) ? "" : formatNumber(value);

  return (
    <TextField
      inputMode="numeric"
      unit={t("forms.currencyUnit")}
      maxLength={16}
      value={Object.is(parseFieldText(typedText), value) ? typedText : valueText}
      onChange={(text) => {
        setTypedText(formatMoneyInput(text));
        onChange(parseFieldText(text));
      }}
      {...props}
    />
  );
}
