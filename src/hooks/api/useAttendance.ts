import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import * as attendanceApi from "../../api/attendance";
import { getUsableData } from "../../cache/getUsableData";
import { useAccountKey } from "../../cache/queryKeys";
import { FAMILY_ATTENDANCE_QUERIES } from "../../cache/queryNames";
import { useAttendanceDate } from "../time/useAttendanceDate";

/** A push refreshes the status at once. Polling covers a phone that receives none. */
const POLLING_INTERVAL_MS = 60_000;

/** The date is part of the key, so that a cached earlier day is never shown as today. */
export function useTodayAttendance() {
  const query = useQuery({
    queryKey: useAccountKey("todayAttendance", useAttendanceDate()),
    queryFn: ({ signal }) => attendanceApi.getTodayAttendance({ signal }),
    refetchInterval: useIsFocused() && POLLING_INTERVAL_MS,
    meta: { isCachedOffline: true },
  });
  return { query, childDays: getUsableData(query)?.items };
}

export function useChildAttendance(childId: string, month: string) {
  return useQuery({
    queryKey: useAccountKey("childAttendance", childId, month),
    queryFn: ({ signal }) => attendanceApi.listChildAttendance(childId, month, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useRecordScan() {
  return useMutation({
    mutationFn: attendanceApi.recordScan,
    meta: { invalidates: FAMILY_ATTENDANCE_QUERIES },
  });
}

export function useCorrectOwnScan() {
  return useMutation({
    mutationFn: attendanceApi.correctOwnScan,
    meta: { invalidates: FAMILY_ATTENDANCE_QUERIES },
  });
}
