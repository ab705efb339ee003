import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "../../hooks/useSheet";
import { formatTimeOfDay } from "../../utils/dates";
import { Sheet } from "../overlays/Sheet";
import { Button } from "../ui/Button";
import { ChipSelect } from "../ui/ChipSelect";
import { ChipField } from "./ChipField";
import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";

const padNumber = (value: number) => String(value).padStart(2, "0");

const HOUR_OPTIONS = Array.from({ length: 12 }, (_, value) => ({
  value,
  label: String(value || 12),
}));
const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: padNumber(index * 5),
}));

/** A time of day as HH:mm, in five-minute steps. `onChange` runs once, when the sheet closes. */
export function TimeField({ value, onChange, ...labelProps }: FieldProps<string>) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [draftTime, setDraftTime] = useState(value);
  const hour = Number(draftTime.slice(0, 2));
  const minute = Number(draftTime.slice(3));
  const periodStartHour = hour < 12 ? 0 : 12;
  const setTime = (newHour: number, newMinute: number) =>
    setDraftTime(`${padNumber(newHour)}:${padNumber(newMinute)}`);

  function openSheet() {
    setDraftTime(value);
    sheet.open();
  }

  function closeSheet() {
    onChange(draftTime);
    sheet.close();
  }

  return (
    <>
      <PickerField
        icon="time-outline"
        valueText={formatTimeOfDay(value)}
        onPress={openSheet}
        {...labelProps}
      />
      <Sheet
        title={labelProps.label}
        footer={<Button label={t("common.confirm")} onPress={closeSheet} />}
        {...sheet.props}
        onClose={closeSheet}
      >
        <ChipSelect
          layout="segments"
          label={labelProps.label}
          options={[
            { value: 0, label: t("forms.am") },
            { value: 12, label: t("forms.pm") },
          ]}
          value={periodStartHour}
          onChange={(startHour) => setTime(startHour + (hour % 12), minute)}
        />
        <ChipField
          layout="grid"
          label={t("forms.hour")}
          options={HOUR_OPTIONS}
          value={hour % 12}
          onChange={(periodHour) => setTime(periodStartHour + periodHour, minute)}
        />
        <ChipField
          layout="grid"
          label={t("forms.minute")}
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={(newMinute) => setTime(hour, newMinute)}
        />
      </Sheet>
    </>
  );
}
