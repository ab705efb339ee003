import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  createFeeItemValues,
  MAX_FEE_ITEM_COUNT,
  validateDiscounts,
  type FeeItemValues,
} from "../../utils/family/enrollmentForms";
import { Button } from "../ui/Button";
import { Section } from "../ui/Section";
import { FeeItemCard } from "./FeeItemCard";

/** Edits the `items` of the surrounding FormProvider. */
export function FeeItemsSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ items: FeeItemValues[] }>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: "items",
    rules: { validate: validateDiscounts },
  });

  return (
    <Section title={t("family.fees.title")}>
      {fields.map(({ id }, index) => (
        <FeeItemCard
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_FEE_ITEM_COUNT && (
        <Button
          variant="dashed"
          icon="add"
          label={t("family.fees.addItem")}
          onPress={() => append(createFeeItemValues(""))}
        />
      )}
    </Section>
  );
}
