import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { RequestBody } from "../../api/types";
import { ChipField } from "../../components/forms/ChipField";
import { FormField } from "../../components/forms/FormField";
import { MoneyField } from "../../components/forms/MoneyField";
import { MonthField } from "../../components/forms/MonthField";
import { TextField } from "../../components/forms/TextField";
import { validatePositiveAmount } from "../../components/forms/validators";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { useAddCharge } from "../../hooks/api/useLedger";
import { useToday } from "../../hooks/time/useToday";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { showDialog } from "../../state/dialog";
import { showSuccessToast } from "../../state/toast";
import type { ScreenProps } from "../../types/navigation";
import { formatInvoiceMonth } from "../../utils/billing/invoices";
import { shiftMonth } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { StudentsField } from "./components/StudentsField";

const KINDS = ["charge", "arrears"] as const;

type ChargeValues = Omit<RequestBody<"addCharge">, "amountKRW"> & { amountKRW: number | null };

export function ChargeFormScreen({ navigation, route: { params } }: ScreenProps<"ChargeForm">) {
  const { t } = useTranslation();
  const currentMonth = useToday().slice(0, 7);
  const chargeMonth = params?.month ?? currentMonth;
  const addCharge = useAddCharge();
  const { control, formState, getValues, handleSubmit, setValue } = useForm<ChargeValues>({
    defaultValues: {
      rosterEntryIds: params ? [params.rosterEntryId] : [],
      kind: "charge",
      month: chargeMonth,
      label: "",
      amountKRW: null,
    },
  });
  const kind = useWatch({ control, name: "kind" });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const validateMonth = (month: string) =>
    month > currentMonth ? t("studentFee.charge.futureMonth") : undefined;

  const getDefaultMonth = (chargeKind: ChargeValues["kind"]) =>
    chargeKind === "arrears" ? shiftMonth(currentMonth, -1) : chargeMonth;

  function selectKind(nextKind: ChargeValues["kind"]) {
    setValue("kind", nextKind);
    if (getValues("month") === getDefaultMonth(kind)) setValue("month", getDefaultMonth(nextKind));
  }

  async function confirmAndAdd({ amountKRW, ...values }: ChargeValues) {
    if (amountKRW === null) return;
    const count = values.rosterEntryIds.length;
    const isConfirmed = await showDialog({
      title: t("studentFee.charge.confirmTitle", { count }),
      message: t("studentFee.charge.confirmMessage", {
        month: formatInvoiceMonth(values),
        label: values.label,
        amount: formatMoney(amountKRW),
        total: formatMoney(amountKRW * count),
      }),
      confirmLabel: t("studentFee.charge.confirm"),
    });
    if (!isConfirmed) return;
    await addCharge({ ...values, amountKRW });
    showSuccessToast(t("studentFee.charge.added"));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={t("studentFee.charge.title")}
      footer={
        <Button label={t("studentFee.charge.submit")} onPress={handleSubmit(confirmAndAdd)} />
      }
    >
      <ScrollContent>
        <Card gap="md">
          <FormField control={control} name="rosterEntryIds" isRequired>
            {({ value, onChange, error }) => (
              <StudentsField value={value} onChange={onChange} error={error} />
            )}
          </FormField>
        </Card>
        <Card gap="lg">
          <ChipField
            layout="segments"
            label={t("studentFee.charge.kindLabel")}
            hint={t(`studentFee.charge.hint.${kind}`)}
            options={KINDS.map((value) => ({ value, label: t(`studentFee.charge.kind.${value}`) }))}
            value={kind}
            onChange={selectKind}
          />
          <FormField control={control} name="label" isRequired>
            {(field) => (
              <TextField
                label={t("studentFee.itemName")}
                placeholder={t(`studentFee.placeholder.${kind}`)}
                maxLength={fieldLimits.addCharge.label}
                {...field}
              />
            )}
          </FormField>
          <FormField
            control={control}
            name="amountKRW"
            isRequired
            validate={(amountKRW) => validatePositiveAmount(amountKRW)}
          >
            {(field) => <MoneyField label={t("studentFee.amount")} {...field} />}
          </FormField>
          <FormField control={control} name="month" validate={validateMonth}>
            {(field) => <MonthField label={t("studentFee.charge.month")} {...field} />}
          </FormField>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
