import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/forms/FormField";
import { validateHours } from "../../../components/forms/validators";
import { updateComparisonEntry } from "../../../state/comparison";
import { getRateBasis } from "../../../utils/comparison/monthlyCost";
import { parseHours } from "../../../utils/directory/courses";
import { formatMoney } from "../../../utils/money";
import { formatListedHoursHint } from "../formatListedHoursHint";
import { ColumnSheet, type ColumnSheetProps } from "./ColumnSheet";
import { HoursField } from "./HoursField";

type HoursForm = Record<"hours" | "coveredHours", string>;

export function HoursSheet({
  isOpen,
  onClose,
  column,
  feeKRW,
}: ColumnSheetProps & { feeKRW: number }) {
  const { t } = useTranslation();
  const { course, entry } = column;
  const { areHoursListed } = getRateBasis(course, entry);
  const hasEnteredHours = entry.hours !== null || entry.coveredHours !== null;
  const { control, handleSubmit, reset, formState } = useForm<HoursForm>({
    values: { hours: String(entry.hours ?? ""), coveredHours: String(entry.coveredHours ?? "") },
  });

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

  return (
    <ColumnSheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={formState.isDirty}
      title={t("compare.hours.title")}
      column={column}
      onSave={handleSubmit(saveHours)}
      onReset={hasEnteredHours ? () => saveHours({ hours: "", coveredHours: "" }) : undefined}
    >
      {!areHoursListed && (
        <FormField control={control} name="coveredHours" isRequired validate={validateHours}>
          {(field) => (
            <HoursField
              autoFocus
              label={t("compare.hours.covered", { fee: formatMoney(feeKRW) })}
              hint={t("compare.hours.coveredHint")}
              {...field}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="hours" validate={validateHours}>
        {(field) => (
          <HoursField
            autoFocus={areHoursListed}
            label={t("compare.hours.assumed")}
            hint={areHoursListed ? formatListedHoursHint(course) : t("compare.hours.assumedHint")}
            {...field}
          />
        )}
      </FormField>
    </ColumnSheet>
  );
}
