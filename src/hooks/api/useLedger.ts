import { useTranslation } from "react-i18next";
import * as billingApi from "../../api/billing";
import type { RequestOptions } from "../../api/client";
import { hasErrorCode } from "../../api/errors";
import type { RequestBody, Schemas } from "../../api/types";
import { invalidateQueries } from "../../cache/queryClient";
import { ROSTER_QUERIES } from "../../cache/queryNames";
import { useDeviceServices } from "../../services/DeviceServices";
import { showSuccessToast } from "../../state/toast";
import { formatFee, sumAmounts } from "../../utils/billing/invoices";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

/** Returns a function that writes to the ledger. After a conflict the screens show the new balance. */
function useLedgerWrite<Variables, Result>(
  send: (academyId: string, variables: Variables, options: RequestOptions) => Promise<Result>,
) {
  const { id: academyId } = useCurrentAcademy();
  const { mutateAsync } = useIdempotentMutation(
    (variables: Variables, options) => send(academyId, variables, options),
    { invalidates: ROSTER_QUERIES },
  );
  return (variables: Variables) =>
    mutateAsync(variables, {
      onError(error) {
        if (hasErrorCode(error, "invoiceChanged")) void invalidateQueries(ROSTER_QUERIES);
      },
    });
}

export function useReversePayments() {
  return useLedgerWrite(billingApi.reversePayments);
}

/** Returns a function that records payments or refunds, and offers to undo that in a toast. */
export function useRecordPayments() {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const recordPayments = useLedgerWrite(billingApi.recordPayments);
  const reversePayments = useReversePayments();

  return async function recordWithUndo(payments: Schemas["NewPayment"][]) {
    const { paymentIds } = await recordPayments(payments);
    const kind = payments[0]?.kind ?? "payment";
    const totalKRW = sumAmounts(payments.map(({ amountKRW }) => amountKRW));
    haptics.play("success");
    showSuccessToast(
      totalKRW === null
        ? t("billing.recorded.unknown")
        : t(`billing.recorded.${kind}`, { amount: formatFee(totalKRW) }),
      { label: t("common.undo"), onPress: () => reversePayments(paymentIds) },
    );
  };
}

export function useAddCharge() {
  return useLedgerWrite(billingApi.addCharge);
}

export function useWaiveInvoice(invoiceId: string) {
  return useLedgerWrite((academyId, waiver: RequestBody<"waiveInvoice">, options) =>
    billingApi.waiveInvoice({ academyId, invoiceId }, waiver, options),
  );
}

export function useProrateInvoice(invoiceId: string) {
  return useLedgerWrite((academyId, reductionKRW: number, options) =>
    billingApi.prorateInvoice({ academyId, invoiceId }, reductionKRW, options),
  );
}

export function useRemoveInvoiceItem(invoiceId: string) {
  return useLedgerWrite((academyId, itemId: string, options) =>
    billingApi.removeInvoiceItem({ academyId, invoiceId, itemId }, options),
  );
}

export function useSaveStudentFee(rosterEntryId: string) {
  return useLedgerWrite((academyId, fee: RequestBody<"saveStudentFee">, options) =>
    billingApi.saveStudentFee({ academyId, rosterEntryId }, fee, options),
  );
}
