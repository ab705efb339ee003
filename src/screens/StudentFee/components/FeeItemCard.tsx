import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { ChipField } from "../../../components/forms/ChipField";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { TextField } from "../../../components/forms/TextField";
import { validatePositiveAmount } from "../../../components/forms/validators";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { parsePercent, type FeeValues } from "../../../utils/billing/feeForm";

const DISCOUNT_KINDS = ["percentDiscount", "discount"] as const;

interface FeeItemCardProps {
  control: Control<FeeValues>;
  index: number;
  onRemove: () => void;
}

export function FeeItemCard({ control, index, onRemove }: FeeItemCardProps) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: `items.${index}.kind` });
  const category = kind === "extra" ? "extra" : "discount";
  const validatePercent = (text: string) =>
    parsePercent(text) === null ? t("studentFee.invalidPercent") : undefined;

  return (
    <Card gap="md">
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t(`invoice.itemKind.${category}`)}
        </Text>
        <TextButton label={t("common.delete")} color="dangerText" onPress={onRemove} />
      </Row>
      <FormField control={control} name={`items.${index}.label`} isRequired>
        {(field) => (
          <TextField
            label={t("studentFee.itemName")}
            placeholder={t(`studentFee.placeholder.${category}`)}
            maxLength={fieldLimits.saveStudentFee["items.label"]}
            {...field}
          />
        )}
      </FormField>
      {category === "discount" && (
        <FormField control={control} name={`items.${index}.kind`}>
          {(field) => (
            <ChipField
              isLabelHidden
              layout="segments"
              label={t("studentFee.discountKind")}
              options={DISCOUNT_KINDS.map((value) => ({ value, label: t(`studentFee.${value}`) }))}
              {...field}
            />
          )}
        </FormField>
      )}
      {kind === "percentDiscount" ? (
        <FormField
          key="percent"
          control={control}
          name={`items.${index}.percent`}
          isRequired
          validate={validatePercent}
        >
          {(field) => (
            <TextField
              label={t("studentFee.percent")}
              unit="%"
              keyboardType="number-pad"
              {...field}
            />
          )}
        </FormField>
      ) : (
        <FormField
          key="amount"
          control={control}
          name={`items.${index}.amountKRW`}
          isRequired
          validate={(amountKRW) => validatePositiveAmount(amountKRW)}
        >
          {(field) => <MoneyField label={t("studentFee.amount")} {...field} />}
        </FormField>
      )}
    </Card>
  );
}
