import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PaymentMethodField } from "../../../components/billing/PaymentMethodField";
import { DateField } from "../../../components/forms/DateField";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { validatePositiveAmount } from "../../../components/forms/validators";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Footnote } from "../../../components/ui/Footnote";
import { useRecordPayments } from "../../../hooks/api/useLedger";
import { useToday } from "../../../hooks/time/useToday";
import { buildFullPayment } from "../../../utils/billing/invoices";
import { formatMoney } from "../../../utils/money";

export interface PaymentDraft {
  invoice: Schemas["Invoice"];
  isPartial: boolean;
}

type PaymentSheetProps = PaymentDraft & Pick<SheetProps, "title" | "isOpen" | "onClose">;

/** Records a payment, or a refund when the invoice's balance is negative. */
export function PaymentSheet({ invoice, isPartial, ...sheetProps }: PaymentSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const recordPayments = useRecordPayments();
  const fullPayment = buildFullPayment(invoice);
  const { kind, amountKRW: maxKRW } = fullPayment;
  const { control, formState, handleSubmit } = useForm<Required<Schemas["NewPayment"]>>({
    defaultValues: { ...fullPayment, amountKRW: isPartial ? null : maxKRW, paidOn: today },
  });

  async function submitPayment(payment: Schemas["NewPayment"]) {
    await recordPayments([payment]);
    sheetProps.onClose();
  }

  return (
    <Sheet
      isDirty={formState.isDirty}
      footer={
        <Button label={t(`invoice.form.submit.${kind}`)} onPress={handleSubmit(submitPayment)} />
      }
      {...sheetProps}
    >
      {maxKRW !== null && (
        <FormField
          control={control}
          name="amountKRW"
          isRequired
          validate={(amountKRW) => validatePositiveAmount(amountKRW, maxKRW)}
        >
          {(field) => (
            <MoneyField
              label={t(`invoice.form.amount.${kind}`)}
              hint={t("invoice.form.balance", { amount: formatMoney(maxKRW) })}
              {...field}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="method">
        {(field) => <PaymentMethodField {...field} />}
      </FormField>
      <FormField control={control} name="paidOn">
        {(field) => <DateField label={t(`invoice.form.date.${kind}`)} maxDate={today} {...field} />}
      </FormField>
      <Footnote>{t("invoice.form.note")}</Footnote>
    </Sheet>
  );
}
