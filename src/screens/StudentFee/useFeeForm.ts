import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { confirmInvoiceChanges } from "../../components/billing/confirmInvoiceChanges";
import { usePreviewStudentFee } from "../../hooks/api/useBilling";
import { useSaveStudentFee } from "../../hooks/api/useLedger";
import { useRoster } from "../../hooks/api/useRoster";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useStudentNames } from "../../hooks/useStudentNames";
import { showSuccessToast } from "../../state/toast";
import type { RootStackParamList } from "../../types/navigation";
import { createFeeItemValues, parseFeeItem, type FeeValues } from "../../utils/billing/feeForm";
import { formatInvoiceMonth } from "../../utils/billing/invoices";
import { getSeoulMonth, shiftMonth } from "../../utils/dates";

export type FeeFormOptions = RootStackParamList["StudentFee"] & {
  latestFee: Schemas["StudentFee"];
};

/** The month of a scheduled change, or else the next one, so that no issued invoice changes unasked. */
function getDefaultMonth({ fromMonth }: Schemas["StudentFee"]): string {
  const nextMonth = shiftMonth(getSeoulMonth(), 1);
  return fromMonth > nextMonth ? fromMonth : nextMonth;
}

export function useFeeForm({
  rosterEntryId,
  latestFee,
  fromMonth = getDefaultMonth(latestFee),
}: FeeFormOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useRoster().roster?.entries.find(({ id }) => id === rosterEntryId);
  const name = useStudentNames().formatStudentName(rosterEntryId, entry?.name ?? "");
  const { mutateAsync: previewFee } = usePreviewStudentFee(rosterEntryId);
  const saveFee = useSaveStudentFee(rosterEntryId);
  const { control, formState, handleSubmit } = useForm<FeeValues>({
    defaultValues: { ...latestFee, fromMonth, items: latestFee.items.map(createFeeItemValues) },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function confirmAndSave(values: FeeValues) {
    const fee = { ...values, items: values.items.map(parseFeeItem) };
    if (!(await confirmInvoiceChanges(name, await previewFee(fee)))) return;
    await saveFee(fee);
    showSuccessToast(
      t("studentFee.saved", { month: formatInvoiceMonth({ month: fee.fromMonth }) }),
    );
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { control, name, submitForm: handleSubmit(confirmAndSave) };
}
