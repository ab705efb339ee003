import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { validateHours } from "../../../components/forms/validators";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Text } from "../../../components/ui/Text";
import { updateComparisonEntry, type ComparisonEntry } from "../../../state/comparison";
import { formatHours, getListedHours, parseHours } from "../../../utils/directory/courses";
import { formatMoney } from "../../../utils/money";

interface HoursSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  academyName: string;
  course: Schemas["Course"];
  entry: ComparisonEntry;
}

type HoursForm = Record<"hours" | "coveredHours", string>;

export function HoursSheet({ isOpen, onClose, academyName, course, entry }: HoursSheetProps) {
  const { t } = useTranslation();
  const listedHours = getListedHours(course);
  const hasEnteredHours = entry.hours !== null || entry.coveredHours !== null;
  const { control, handleSubmit, reset, formState } = useForm<HoursForm>({
    values: { hours: String(entry.hours ?? ""), coveredHours: String(entry.coveredHours ?? "") },
  });
  const inputProps = {
    inputMode: "decimal",
    unit: t("compare.hours.unit"),
    maxLength: 12,
    selectTextOnFocus: true,
  } as const;

  function closeSheet() {
    reset();
    onClose();
  }

  function saveHours(form: HoursForm) {
    closeSheet();
    updateComparisonEntry(entry.academyId, {
      hours: parseHours(form.hours),
      coveredHours: parseHours(form.coveredHours),
    });
  }

  const resetAction = {
    label: t("compare.hours.reset"),
    onPress: () => saveHours({ hours: "", coveredHours: "" }),
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={formState.isDirty}
      title={t("compare.hours.title")}
      action={hasEnteredHours ? resetAction : undefined}
      footer={<Button label={t("common.save")} onPress={handleSubmit(saveHours)} />}
    >
      <Text variant="secondary" color="textMuted">
        {academyName} · {course.name}
      </Text>
      {listedHours === null && (
        <FormField control={control} name="coveredHours" isRequired validate={validateHours}>
          {(field) => (
            <TextField
              autoFocus
              label={t("compare.hours.covered", { fee: formatMoney(course.monthlyFeeKRW) })}
              hint={t("compare.hours.coveredHint")}
              {...inputProps}
              {...field}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="hours" validate={validateHours}>
        {(field) => (
          <TextField
            autoFocus={listedHours !== null}
            label={t("compare.hours.assumed")}
            hint={
              listedHours === null
                ? t("compare.hours.assumedHint")
                : t("compare.hours.listedHint", {
                    hours: formatHours(listedHours, course.areMinutesEstimated),
                  })
            }
            {...inputProps}
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
