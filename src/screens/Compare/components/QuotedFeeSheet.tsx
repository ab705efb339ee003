import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { validateFee, validateHours } from "../../../components/forms/validators";
import { updateComparisonEntry } from "../../../state/comparison";
import { parseHours } from "../../../utils/directory/courses";
import { formatMoney } from "../../../utils/money";
import { formatListedHoursHint } from "../formatListedHoursHint";
import { ColumnSheet, type ColumnSheetProps } from "./ColumnSheet";
import { HoursField } from "./HoursField";

interface QuoteForm {
  quotedFeeKRW: number | null;
  coveredHours: string;
}

export function QuotedFeeSheet({ isOpen, onClose, column }: ColumnSheetProps) {
  const { t } = useTranslation();
  const { course, entry } = column;
  const { control, handleSubmit, reset, formState } = useForm<QuoteForm>({
    values: { quotedFeeKRW: entry.quotedFeeKRW, coveredHours: String(entry.coveredHours ?? "") },
  });

  function closeSheet() {
    reset();
    onClose();
  }

  function saveQuote({ quotedFeeKRW, coveredHours }: QuoteForm) {
    closeSheet();
    updateComparisonEntry(entry.academyId, {
      quotedFeeKRW,
      coveredHours: parseHours(coveredHours),
    });
  }

  const validateQuotedFee = (feeKRW: number) =>
    feeKRW === 0 ? t("forms.invalidAmount") : validateFee(feeKRW);
  const removeQuote = () => saveQuote({ quotedFeeKRW: null, coveredHours: "" });

  return (
    <ColumnSheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={formState.isDirty}
      title={t("compare.quote.title")}
      column={column}
      onSave={handleSubmit(saveQuote)}
      onReset={entry.quotedFeeKRW === null ? undefined : removeQuote}
    >
      <FormField control={control} name="quotedFeeKRW" isRequired validate={validateQuotedFee}>
        {(field) => (
          <MoneyField
            autoFocus
            label={t("compare.quote.fee")}
            hint={
              course
                ? t("compare.quote.listedHint", { fee: formatMoney(course.monthlyFeeKRW) })
                : t("compare.quote.unlistedHint")
            }
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="coveredHours" validate={validateHours}>
        {(field) => (
          <HoursField
            label={t("compare.quote.hours")}
            hint={formatListedHoursHint(course) ?? t("compare.quote.hoursHint")}
            {...field}
          />
        )}
      </FormField>
    </ColumnSheet>
  );
}
