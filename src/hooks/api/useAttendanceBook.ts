import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import * as attendanceApi from "../../api/attendance";
import { useAccountKey } from "../../cache/queryKeys";
import { ACADEMY_ATTENDANCE_QUERIES } from "../../cache/queryNames";
import { useToday } from "../time/useToday";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

/** A director receives no push for a scan, so today's book polls while it is on screen. */
const POLLING_INTERVAL_MS = 30_000;

export function useAttendanceBook(date: string) {
  const { id } = useCurrentAcademy();
  const isFocused = useIsFocused();
  const isToday = date === useToday();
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

export function useSetClosureDay() {
  return useMutation({
    mutationFn: attendanceApi.setClosureDay,
    meta: { invalidates: ACADEMY_ATTENDANCE_QUERIES },
  });
}

export function useSetExcusedAbsence() {
  return useMutation({
    mutationFn: attendanceApi.setExcusedAbsence,
    meta: { invalidates: ACADEMY_ATTENDANCE_QUERIES },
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
  return useMutation({
    mutationFn: attendanceApi.deleteAttendanceEvent,
    meta: { invalidates: ACADEMY_ATTENDANCE_QUERIES },
  });
}
