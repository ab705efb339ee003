import { useState } from "react";
import { useSheet } from "../../hooks/useSheet";
import { formatDate, getSeoulMonth } from "../../utils/dates";
import { Sheet } from "../overlays/Sheet";
import { MonthCalendar } from "../ui/MonthCalendar";
import { PeriodStepper } from "../ui/PeriodStepper";
import { PickerField, type PickerLabelProps } from "./PickerField";

interface DateFieldProps extends PickerLabelProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
  maxDate?: string;
}

export function DateField({ value, onChange, maxDate, ...labelProps }: DateFieldProps) {
  const sheet = useSheet();
  const month = value?.slice(0, 7) ?? getSeoulMonth();
  const [visibleMonth, setVisibleMonth] = useState(month);

  function openCalendar() {
    setVisibleMonth(month);
    sheet.open();
  }

  function selectDate(date: string) {
    onChange(date);
    sheet.close();
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        valueText={value && formatDate(value, "fullDate")}
        onPress={openCalendar}
        {...labelProps}
      />
      <Sheet title={labelProps.label} {...sheet.props}>
        <PeriodStepper
          month={visibleMonth}
          onChange={setVisibleMonth}
          maxMonth={maxDate?.slice(0, 7)}
        />
        <MonthCalendar
          month={visibleMonth}
          selectedDate={value}
          onSelectDate={selectDate}
          maxDate={maxDate}
        />
      </Sheet>
    </>
  );
}
