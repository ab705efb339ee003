import { useSheet } from "../../hooks/useSheet";
import { formatDate } from "../../utils/dates";
import { DateSheet } from "./DateSheet";
import { PickerField, type PickerLabelProps } from "./PickerField";

interface DateFieldProps extends PickerLabelProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
  maxDate?: string;
}

export function DateField({ value, onChange, maxDate, ...labelProps }: DateFieldProps) {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        icon="calendar-outline"
        valueText={value && formatDate(value, "fullDate")}
        onPress={sheet.open}
        {...labelProps}
      />
      <DateSheet
        title={labelProps.label}
        value={value}
        onChange={onChange}
        maxDate={maxDate}
        {...sheet.props}
      />
    </>
  );
}
