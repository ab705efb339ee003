import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { TextField } from "../../../components/forms/TextField";
import { validatePositiveAmount } from "../../../components/forms/validators";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { useWaiveInvoice } from "../../../hooks/api/useLedger";
import { sumBy } from "../../../utils/collections";

interface WaiverValues {
  amountKRW: number | null;
  label: string;
}

interface WaiverSheetProps extends Pick<SheetProps, "title" | "isOpen" | "onClose"> {
  invoice: Schemas["InvoiceDetail"];
}

export function WaiverSheet({ invoice, ...sheetProps }: WaiverSheetProps) {
  const { t } = useTranslation();
  const { id, status, balanceKRW, items } = invoice;
  const waiveInvoice = useWaiveInvoice(id);
  const billedKRW = sumBy(items, ({ amountKRW }) => amountKRW ?? 0);
  const { control, formState, handleSubmit } = useForm<WaiverValues>({
    defaultValues: { amountKRW: status === "unpaid" ? balanceKRW : null, label: "" },
  });

  async function submitWaiver({ amountKRW, label }: WaiverValues) {
    await waiveInvoice({ amountKRW, label: label.trim() || null, expectedBalanceKRW: balanceKRW });
    sheetProps.onClose();
  }

  return (
    <Sheet
      isDirty={formState.isDirty}
      footer={<Button label={t("invoice.waiver.submit")} onPress={handleSubmit(submitWaiver)} />}
      {...sheetProps}
    >
      {balanceKRW !== null && (
        <FormField
          control={control}
          name="amountKRW"
          isRequired
          validate={(amountKRW) => validatePositiveAmount(amountKRW, billedKRW)}
        >
          {(field) => (
            <MoneyField
              label={t("invoice.waiver.amount")}
              hint={t("invoice.waiver.hint")}
              {...field}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="label">
        {(field) => (
          <TextField
            label={t("invoice.waiver.reason")}
            hint={t("invoice.waiver.reasonHint")}
            maxLength={fieldLimits.waiveInvoice.label}
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
