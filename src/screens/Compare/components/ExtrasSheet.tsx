import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { TextField } from "../../../components/forms/TextField";
import { validateAmount } from "../../../components/forms/validators";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Text } from "../../../components/ui/Text";
import { updateComparisonEntry, type ComparisonEntry } from "../../../state/comparison";
import { formatExtraLabel } from "../../../utils/directory/courses";
import { AddedExtraList } from "./AddedExtraList";

const MAX_ADDED_EXTRAS = fieldLimits.saveComparison["entries.addedExtras"];
const MAX_LABEL_LENGTH = fieldLimits.saveComparison["entries.addedExtras.label"];
const SUGGESTED_LABELS = ["교재비", "재료비", "차량비"];

interface ExtrasSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  academyName: string;
  entry: ComparisonEntry;
}

interface ExtraForm {
  label: string;
  amountKRW: number | null;
}

/** Adds and removes the monthly extras that a listing lacks. */
export function ExtrasSheet({ isOpen, onClose, academyName, entry }: ExtrasSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useForm<ExtraForm>({
    defaultValues: { label: "", amountKRW: null },
  });
  const canAdd = entry.addedExtras.length < MAX_ADDED_EXTRAS;
  const suggestions = SUGGESTED_LABELS.map(formatExtraLabel).map((label) => ({
    label,
    value: label,
  }));

  function closeSheet() {
    reset();
    onClose();
  }

  function addExtra({ label, amountKRW }: ExtraForm) {
    if (amountKRW === null) return;
    updateComparisonEntry(entry.academyId, {
      addedExtras: [...entry.addedExtras, { label: label.trim(), amountKRW }],
    });
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={formState.isDirty}
      title={t("compare.extras.title")}
      footer={
        canAdd && <Button label={t("compare.extras.submit")} onPress={handleSubmit(addExtra)} />
      }
    >
      <Text variant="secondary" color="textMuted">
        {academyName}
      </Text>
      {entry.addedExtras.length > 0 && <AddedExtraList entry={entry} />}
      {canAdd ? (
        <>
          <FormField control={control} name="label" isRequired>
            {(field) => (
              <Column gap="xs">
                <TextField
                  label={t("compare.extras.name")}
                  placeholder={t("compare.extras.namePlaceholder")}
                  maxLength={MAX_LABEL_LENGTH}
                  {...field}
                />
                <ChipSelect
                  label={t("compare.extras.suggestions")}
                  options={suggestions}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Column>
            )}
          </FormField>
          <FormField control={control} name="amountKRW" isRequired validate={validateAmount}>
            {(field) => <MoneyField label={t("compare.extras.amount")} {...field} />}
          </FormField>
        </>
      ) : (
        <Footnote>{t("compare.extras.limit", { count: MAX_ADDED_EXTRAS })}</Footnote>
      )}
    </Sheet>
  );
}
