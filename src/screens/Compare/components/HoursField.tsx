import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/forms/TextField";

export function HoursField(props: ComponentProps<typeof TextField>) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      unit={t("compare.hours.unit")}
      maxLength={12}
      selectTextOnFocus
      {...props}
    />
  );
}
