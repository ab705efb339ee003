import { useIsFocused } from "@react-navigation/native";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { isTransientError } from "../../api/errors";
import { getAlarmReceipt, getChildAlarm, markAlarmOpened } from "../../api/safety";
import { useAccountKey } from "../../cache/queryKeys";
import { NOTIFICATION_QUERIES } from "../../cache/queryNames";
import type { OwnAlert } from "../../state/alarm";
import { useIsAppVisible } from "../device/useIsAppVisible";

const POLLING_INTERVAL_MS = 3000;

/** Polls from the server's acceptance of `alert` until a guardian has opened it. */
export function useAlarmReceipt(alert: OwnAlert | null) {
  const alarmId = alert?.delivery === "accepted" ? alert.id : null;
  return useQuery({
    queryKey: useAccountKey("alarmReceipt", alarmId),
    queryFn: alarmId === null ? skipToken : ({ signal }) => getAlarmReceipt(alarmId, { signal }),
    refetchInterval: ({ state }) => !state.data?.openerName && POLLING_INTERVAL_MS,
  }).data;
}

export function useChildAlarm(childId: string) {
  return useQuery({
    queryKey: useAccountKey("childAlarm", childId),
    queryFn: ({ signal }) => getChildAlarm(childId, { signal }),
    enabled: useIsFocused(),
    refetchInterval: POLLING_INTERVAL_MS,
    staleTime: 0,
    // A cached "I'm safe" must not appear when the guardian opens a later alarm.
    gcTime: 0,
  });
}

/** Notifies the student that a guardian has `alarmId` on screen. */
export function useMarkAlarmOpened(childId: string, alarmId: string | undefined): void {
  const { mutate } = useMutation({
    mutationFn: markAlarmOpened,
    retry: (_failureCount, error) => isTransientError(error),
    meta: { invalidates: NOTIFICATION_QUERIES },
  });
  // A reconnection also fetches the alarm while the phone is locked.
  const isAppVisible = useIsAppVisible();
  useEffect(() => {
    if (alarmId && isAppVisible) mutate({ childId, alarmId });
  }, [childId, alarmId, isAppVisible, mutate]);
}
