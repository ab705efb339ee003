import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits, valueRules } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { useUpdateBillingSettings } from "../../../hooks/api/useBilling";
import { confirmDeletion } from "../../../state/dialog";

const LIMITS = fieldLimits.updateBillingSettings;
const ACCOUNT_NUMBER_PATTERN = new RegExp(valueRules.BankAccountNumber.pattern);

interface BankAccountSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  bankAccount: Schemas["BankAccount"] | null;
}

export function BankAccountSheet({ bankAccount, ...sheetProps }: BankAccountSheetProps) {
  const { t } = useTranslation();
  const { mutateAsync: updateSettings } = useUpdateBillingSettings();
  const { control, formState, handleSubmit } = useForm<Schemas["BankAccount"]>({
    defaultValues: bankAccount ?? { bankName: "", accountNumber: "", holderName: "" },
  });
  const validateNumber = (text: string) =>
    ACCOUNT_NUMBER_PATTERN.test(text) ? undefined : t("billing.bank.invalidNumber");

  async function saveAccount(account: Schemas["BankAccount"] | null) {
    await updateSettings({ bankAccount: account });
    sheetProps.onClose();
  }

  async function confirmAndDelete() {
    if (await confirmDeletion({ title: t("billing.bank.deleteTitle") })) await saveAccount(null);
  }

  return (
    <Sheet
      title={t("billing.bank.title")}
      action={
        bankAccount
          ? { label: t("common.delete"), color: "dangerText", onPress: confirmAndDelete }
          : undefined
      }
      isDirty={formState.isDirty}
      footer={<Button label={t("common.save")} onPress={handleSubmit(saveAccount)} />}
      {...sheetProps}
    >
      <FormField control={control} name="bankName" isRequired>
        {(field) => (
          <TextField
            label={t("billing.bank.name")}
            maxLength={LIMITS["bankAccount.bankName"]}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="accountNumber" isRequired validate={validateNumber}>
        {(field) => (
          <TextField
            label={t("billing.bank.number")}
            keyboardType="numbers-and-punctuation"
            {...field}
            // Bank apps copy a number with spaces between its groups.
            onChange={(text) => field.onChange(text.normalize("NFKC").trim().replace(/\s+/g, "-"))}
          />
        )}
      </FormField>
      <FormField control={control} name="holderName" isRequired>
        {(field) => (
          <TextField
            label={t("billing.bank.holder")}
            maxLength={LIMITS["bankAccount.holderName"]}
            {...field}
          />
        )}
      </FormField>
    </Sheet>
  );
}
