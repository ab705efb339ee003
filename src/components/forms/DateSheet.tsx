import { useState } from "react";
import { getSeoulMonth } from "../../utils/dates";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { MonthCalendar } from "../ui/MonthCalendar";
import { PeriodStepper } from "../ui/PeriodStepper";

interface DatePickerProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
  maxDate?: string;
}

type DateSheetProps = DatePickerProps & Pick<SheetProps, "title" | "isOpen" | "onClose">;

function DatePicker({ value, onChange, maxDate }: DatePickerProps) {
  const [month, setMonth] = useState(value?.slice(0, 7) ?? getSeoulMonth());
  return (
    <>
      <PeriodStepper month={month} onChange={setMonth} maxMonth={maxDate?.slice(0, 7)} />
      <MonthCalendar month={month} selectedDate={value} onSelectDate={onChange} maxDate={maxDate} />
    </>
  );
}

/** Opens on the month of `value`, and closes when a date is selected. */
export function DateSheet({ value, onChange, maxDate, ...sheetProps }: DateSheetProps) {
  function selectDate(date: string) {
    onChange(date);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <DatePicker value={value} onChange={selectDate} maxDate={maxDate} />
    </Sheet>
  );
}
