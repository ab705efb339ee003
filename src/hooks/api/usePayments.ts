import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import * as paymentsApi from "../../api/payments";
import type { RequestBody, Schemas } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { ROSTER_QUERIES } from "../../cache/queryNames";
import { showSuccessToast } from "../../state/toast";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

type StatusChange = RequestBody<"setInvoiceStatus">;

/** Returns a function that changes the status of invoices, and offers to undo that in a toast. */
export function useChangeInvoiceStatus() {
  const { t } = useTranslation();
  const academy = useCurrentAcademy();
  const { mutateAsync } = useMutation({
    mutationFn: (change: StatusChange) => paymentsApi.setInvoiceStatus(academy.id, change),
    meta: { invalidates: ROSTER_QUERIES },
  });

  return async function changeInvoiceStatus(
    change: StatusChange,
    previousStatus: Schemas["InvoiceStatus"],
  ) {
    await mutateAsync(change);
    const count = change.invoices.length;
    showSuccessToast(t(`payments.statusChanged.${change.status}`, { count }), {
      label: t("common.undo"),
      onPress: () => mutateAsync({ ...change, status: previousStatus }),
    });
  };
}

export function useReminderPreview(
  rosterEntryIds: string[],
  { isEnabled }: { isEnabled: boolean },
) {
  const academy = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("reminderPreview", academy.id, rosterEntryIds),
    queryFn: ({ signal }) =>
      paymentsApi.previewPaymentReminders(academy.id, rosterEntryIds, { signal }),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useSendReminders() {
  const academy = useCurrentAcademy();
  return useIdempotentMutation(
    (rosterEntryIds: string[], options) =>
      paymentsApi.sendPaymentReminders(academy.id, rosterEntryIds, options),
    { invalidates: ROSTER_QUERIES },
  );
}
