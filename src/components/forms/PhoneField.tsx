import { formatPhone, normalizePhone } from "../../utils/phone";
import { TextField, type TextFieldProps } from "./TextField";

/** Shows hyphens as the number is typed; the value holds digits only. */
export function PhoneField({ value, onChange, ...props }: TextFieldProps) {
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      placeholder="010-0000-0000"
      maxLength={20}
      value={formatPhone(value)}
      onChange={(text) => onChange(normalizePhone(text))}
      {...props}
    />
  );
}
