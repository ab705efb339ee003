import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import { confirmInvoiceChanges } from "../../components/billing/confirmInvoiceChanges";
import { usePreviewStudentFee, useStudentFees } from "../../hooks/api/useBilling";
import { useSaveStudentFee } from "../../hooks/api/useLedger";
import { useRoster } from "../../hooks/api/useRoster";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useStudentNames } from "../../hooks/useStudentNames";
import { showSuccessToast } from "../../state/toast";
import type { RootStackParamList } from "../../types/navigation";
import {
  createFeeValues,
  parseFeeItem,
  rebaseStudentFee,
  type FeeValues,
} from "../../utils/billing/feeForm";
import { formatInvoiceMonth } from "../../utils/billing/invoices";
import { getSeoulMonth, shiftMonth } from "../../utils/dates";

export type FeeFormOptions = RootStackParamList["StudentFee"] & {
  fees: Schemas["StudentFee"][];
  latestFee: Schemas["StudentFee"];
};

/** The month of a scheduled change, or else the next one, so that no issued invoice changes unasked. */
function getDefaultMonth({ fromMonth }: Schemas["StudentFee"]): string {
  const nextMonth = shiftMonth(getSeoulMonth(), 1);
  return fromMonth > nextMonth ? fromMonth : nextMonth;
}

export function useFeeForm({
  rosterEntryId,
  fees,
  latestFee,
  fromMonth = getDefaultMonth(latestFee),
}: FeeFormOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useRoster().roster?.entries.find(({ id }) => id === rosterEntryId);
  const name = useStudentNames().formatStudentName(rosterEntryId, entry?.name ?? "");
  const { mutateAsync: previewFee } = usePreviewStudentFee(rosterEntryId);
  const saveFee = useSaveStudentFee(rosterEntryId);
  const { refetch: refetchFees } = useStudentFees(rosterEntryId);
  // A background fetch replaces `fees`, but not the values that the form started from.
  const [expectedFees, setExpectedFees] = useState(fees);
  const { control, formState, handleSubmit, reset } = useForm<FeeValues>({
    defaultValues: createFeeValues({ ...latestFee, fromMonth }),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function rebaseForm(editedFee: Schemas["StudentFee"]) {
    const storedFees = (await refetchFees()).data?.fees ?? [];
    const baseFee = expectedFees.at(-1);
    const storedFee = storedFees.at(-1);
    if (!baseFee || !storedFee) return;
    const rebasedFee = rebaseStudentFee({ baseFee, editedFee, storedFee });
    reset(createFeeValues(rebasedFee), { keepDefaultValues: true });
    setExpectedFees(storedFees);
  }

  async function confirmAndSave(values: FeeValues) {
    const fee = { ...values, items: values.items.map(parseFeeItem) };
    if (!(await confirmInvoiceChanges(name, await previewFee(fee)))) return;
    try {
      await saveFee({ ...fee, expectedFees });
    } catch (error) {
      if (hasErrorCode(error, "studentFeeChanged")) await rebaseForm(fee);
      throw error;
    }
    showSuccessToast(
      t("studentFee.saved", { month: formatInvoiceMonth({ month: fee.fromMonth }) }),
    );
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { control, name, submitForm: handleSubmit(confirmAndSave) };
}
