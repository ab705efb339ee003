import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FeeItemValues } from "../../types/household";
import { MAX_FEE_LABEL_LENGTH } from "../../utils/family/enrollmentForms";
import { FormField } from "../forms/FormField";
import { MoneyField } from "../forms/MoneyField";
import { TextField } from "../forms/TextField";
import { validateAmount, validateFee } from "../forms/validators";
import { Chip } from "../ui/Chip";
import { ChipSelect } from "../ui/ChipSelect";
import { Column, Row } from "../ui/Flex";
import { IconButton } from "../ui/IconButton";

const RECURRENCES: FeeItemValues["recurrence"][] = ["monthly", "oneTime"];

interface FeeItemFieldsProps {
  index: number;
  isRecurrenceFixed?: boolean;
  onRemove?: () => void;
}

/** Edits one of the `items` of the surrounding FormProvider. */
export function FeeItemFields({ index, isRecurrenceFixed, onRemove }: FeeItemFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ items: FeeItemValues[] }>();
  const recurrenceOptions = RECURRENCES.map((value) => ({
    value,
    label: t(`family.fees.${value}`),
  }));

  return (
    <Column gap="sm">
      <Row wrap gap="sm" align="flex-start">
        <View style={styles.field}>
          <FormField control={control} name={`items.${index}.label`} isRequired>
            {(field) => (
              <TextField
                label={t("family.fees.itemLabel")}
                placeholder={t("family.fees.itemPlaceholder")}
                maxLength={MAX_FEE_LABEL_LENGTH}
                {...field}
              />
            )}
          </FormField>
        </View>
        <View style={styles.field}>
          <FormField
            control={control}
            name={`items.${index}.amountKRW`}
            isRequired
            validate={(amountKRW, { items }) =>
              items[index]?.isDiscount ? validateAmount(amountKRW) : validateFee(amountKRW)
            }
          >
            {(field) => <MoneyField label={t("family.fees.amount")} {...field} />}
          </FormField>
        </View>
      </Row>
      <Row align="flex-start">
        <Row wrap gap="sm" style={styles.options}>
          {!isRecurrenceFixed && (
            <FormField control={control} name={`items.${index}.recurrence`}>
              {({ value, onChange }) => (
                <ChipSelect
                  label={t("family.fees.recurrence")}
                  options={recurrenceOptions}
                  value={value}
                  onChange={onChange}
                />
              )}
            </FormField>
          )}
          <FormField control={control} name={`items.${index}.isDiscount`}>
            {({ value, onChange }) => (
              <Chip
                role="checkbox"
                icon={value ? "checkbox" : "square-outline"}
                label={t("family.fees.discount")}
                isSelected={value}
                onPress={() => onChange(!value)}
              />
            )}
          </FormField>
        </Row>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t("family.fees.removeItem", { number: index + 1 })}
            onPress={onRemove}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The two fields stack on a phone that is too narrow for an eight-digit amount beside its label.
  field: { flexGrow: 1, flexBasis: 140 },
  options: { flex: 1 },
});
