import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import * as attendanceApi from "../../api/attendance";
import { useAccountKey } from "../../cache/queryKeys";
import { ACADEMY_ATTENDANCE_QUERIES } from "../../cache/queryNames";
import { useAttendanceDate } from "../time/useAttendanceDate";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

/** A director receives no push for a scan, so today's book polls while it is on screen. */
const POLLING_INTERVAL_MS = 30_000;

export function useAttendanceBook(date: string) {
  const { id } = useCurrentAcademy();
  const isFocused = useIsFocused();
  const isToday = date === useAttendanceDate();
  return useQuery({
    queryKey: useAccountKey("attendanceBook", id, date),
    queryFn: ({ signal }) => attendanceApi.getAttendanceBook(id, date, { signal }),
    refetchInterval: isFocused && isToday && POLLING_INTERVAL_MS,
    meta: { isCachedOffline: isToday },
  });
}

export function useStudentAttendance(rosterEntryId: string, month: string) {
  const path = { academyId: useCurrentAcademy().id, rosterEntryId };
  return useQuery({
    queryKey: useAccountKey("studentAttendance", path, month),
    queryFn: ({ signal }) =>
      attendanceApi.getStudentAttendance({ path, query: { month } }, { signal }),
  });
}

export function useAttendanceOverview() {
  const { id } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("attendanceOverview", id, useAttendanceDate()),
    queryFn: ({ signal }) => attendanceApi.getAttendanceOverview(id, { signal }),
    refetchInterval: POLLING_INTERVAL_MS,
    // Otherwise each mark of a roll call would fetch the whole academy's week behind it.
    subscribed: useIsFocused(),
    meta: { isCachedOffline: true },
  });
}

export function useAddAttendanceEvent() {
  return useIdempotentMutation(attendanceApi.addAttendanceEvent, {
    invalidates: ACADEMY_ATTENDANCE_QUERIES,
  });
}

export function useCorrectAttendanceEvent() {
  return useMutation({
    mutationFn: attendanceApi.correctAttendanceEvent,
    meta: { invalidates: ACADEMY_ATTENDANCE_QUERIES },
  });
}

export function useDeleteAttendanceEvent() {
  return useIdempotentMutation(attendanceApi.deleteAttendanceEvent, {
    invalidates: ACADEMY_ATTENDANCE_QUERIES,
  });
}
