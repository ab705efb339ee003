import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FeeItemValues } from "../../types/household";
import {
  createFeeItemValues,
  MAX_FEE_ITEM_COUNT,
  validateDiscounts,
} from "../../utils/family/enrollmentForms";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { FeeItemFields } from "./FeeItemFields";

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
        <Card key={id}>
          <FeeItemFields
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        </Card>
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
