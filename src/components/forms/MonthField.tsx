import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "../../hooks/useSheet";
import { formatDate, getSeoulMonth, shiftMonth } from "../../utils/dates";
import { Sheet } from "../overlays/Sheet";
import { ChipSelect } from "../ui/ChipSelect";
import { PeriodStepper } from "../ui/PeriodStepper";
import { PickerField, type PickerLabelProps } from "./PickerField";

interface MonthFieldProps extends PickerLabelProps {
  /** YYYY-MM. */
  value: string | null;
  onChange: (month: string) => void;
  /** Makes the month optional. */
  onClear?: () => void;
}

export function MonthField({ value, onChange, onClear, ...labelProps }: MonthFieldProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [january, setJanuary] = useState(() => `${(value ?? getSeoulMonth()).slice(0, 4)}-01`);
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(january, index));

  function selectMonth(month: string) {
    onChange(month);
    sheet.close();
  }

  function clearMonth() {
    onClear?.();
    sheet.close();
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        valueText={value && formatDate(value, "yearMonth")}
        onPress={sheet.open}
        {...labelProps}
      />
      <Sheet
        title={labelProps.label}
        action={onClear && { label: t("forms.clear"), onPress: clearMonth }}
        {...sheet.props}
      >
        <PeriodStepper unit="year" month={january} onChange={setJanuary} />
        <ChipSelect
          layout="grid"
          label={labelProps.label}
          options={months.map((month) => ({ value: month, label: formatDate(month, "month") }))}
          value={value}
          onChange={selectMonth}
        />
      </Sheet>
    </>
  );
}
