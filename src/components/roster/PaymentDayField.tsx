import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSheet } from "../../hooks/useSheet";
import { formatPaymentDay, LAST_PAYMENT_DAY } from "../../utils/roster/text";
import { PickerField, type PickerLabelProps } from "../forms/PickerField";
import { Sheet } from "../overlays/Sheet";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { Footnote } from "../ui/Footnote";

const DAYS = Array.from({ length: LAST_PAYMENT_DAY }, (_item, index) => index + 1);

interface PaymentDayFieldProps extends PickerLabelProps {
  value: number | null;
  onChange: (day: number) => void;
  /** Makes the day optional. */
  onClear?: () => void;
}

export function PaymentDayField({
  label,
  hint,
  placeholder,
  value,
  onChange,
  onClear,
}: PaymentDayFieldProps) {
  const { t } = useTranslation();
  const sheet = useSheet();

  function selectDay(day: number) {
    onChange(day);
    sheet.close();
  }

  function clearDay() {
    onClear?.();
    sheet.close();
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        placeholder={placeholder}
        valueText={value === null ? null : formatPaymentDay(value)}
        onPress={sheet.open}
      />
      <Sheet
        title={t("billing.paymentDay")}
        action={onClear && { label: t("forms.clear"), onPress: clearDay }}
        {...sheet.props}
      >
        <ChipRow role="radiogroup" aria-label={label}>
          {DAYS.map((day) => (
            <Chip
              key={day}
              role="radio"
              label={day === LAST_PAYMENT_DAY ? t("billing.lastDayOption") : String(day)}
              isSelected={day === value}
              onPress={() => selectDay(day)}
              style={styles.day}
            />
          ))}
        </ChipRow>
        <Footnote>{t("billing.shortMonthHint")}</Footnote>
      </Sheet>
    </>
  );
}

// Five columns, which leaves the last row to the last day.
const styles = StyleSheet.create({ day: { flexGrow: 1, flexBasis: "17%" } });
