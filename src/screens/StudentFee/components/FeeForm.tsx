import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { FeeGroup } from "../../../components/billing/FeeGroup";
import { FeeRow } from "../../../components/billing/FeeRow";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { MonthField } from "../../../components/forms/MonthField";
import { validateFee } from "../../../components/forms/validators";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import {
  calculateFeeTotal,
  createFeeValues,
  type FeeItemValues,
} from "../../../utils/billing/feeForm";
import { formatInvoiceMonth } from "../../../utils/billing/invoices";
import { useFeeForm, type FeeFormOptions } from "../useFeeForm";
import { FeeItemCard } from "./FeeItemCard";

export function FeeForm(options: FeeFormOptions) {
  const { t } = useTranslation();
  const { control, name, submitForm } = useFeeForm(options);
  const { fields, append, remove } = useFieldArray({ control, name: "items" });
  const [tuitionKRW, items] = useWatch({ control, name: ["tuitionKRW", "items"] });
  const appendItem = (kind: FeeItemValues["kind"]) =>
    append({ kind, label: "", amountKRW: null, percent: "" }, { shouldFocus: false });

  return (
    <StackScreen
      title={`${name} · ${t("studentFee.title")}`}
      footer={
        <>
          <FeeRow
            label={t("studentFee.total")}
            amountKRW={calculateFeeTotal({ tuitionKRW, items })}
          />
          <Button label={t("common.save")} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        <Card gap="lg">
          <FormField
            control={control}
            name="tuitionKRW"
            isRequired={fields.length > 0}
            validate={validateFee}
          >
            {(field) => <MoneyField label={t("invoice.itemKind.tuition")} {...field} />}
          </FormField>
          <FormField control={control} name="fromMonth">
            {(field) => (
              <MonthField
                label={t("studentFee.fromMonth")}
                hint={t("studentFee.fromMonthHint")}
                {...field}
              />
            )}
          </FormField>
          <FeeGroup>
            {options.fees.map((fee, index) => (
              <FeeRow
                key={fee.fromMonth}
                label={
                  index === 0
                    ? t("studentFee.current")
                    : t("studentFee.scheduled", {
                        month: formatInvoiceMonth({ month: fee.fromMonth }),
                      })
                }
                amountKRW={calculateFeeTotal(createFeeValues(fee))}
              />
            ))}
          </FeeGroup>
        </Card>
        {fields.map((field, index) => (
          <FeeItemCard
            key={field.id}
            control={control}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < fieldLimits.saveStudentFee.items && (
          <Row gap="sm" align="stretch">
            <Button
              fill
              variant="dashed"
              icon="add"
              label={t("invoice.itemKind.extra")}
              onPress={() => appendItem("extra")}
            />
            <Button
              fill
              variant="dashed"
              icon="add"
              label={t("invoice.itemKind.discount")}
              onPress={() => appendItem("percentDiscount")}
            />
          </Row>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
