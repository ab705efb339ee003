import { useQuery } from "@tanstack/react-query";
import {
  previewPaymentReminders,
  sendPaymentReminders,
  type ReminderSelection,
} from "../../api/billing";
import { useAccountKey } from "../../cache/queryKeys";
import { ROSTER_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

export function useReminderPreview(
  selection: ReminderSelection,
  { isEnabled }: { isEnabled: boolean },
) {
  const academy = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("reminderPreview", academy.id, selection),
    queryFn: ({ signal }) => previewPaymentReminders(academy.id, selection, { signal }),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useSendReminders() {
  const academy = useCurrentAcademy();
  return useIdempotentMutation(
    (selection: ReminderSelection, options) => sendPaymentReminders(academy.id, selection, options),
    { invalidates: ROSTER_QUERIES },
  );
}
