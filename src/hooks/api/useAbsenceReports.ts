import { useMutation, useQuery } from "@tanstack/react-query";
import * as absenceReportsApi from "../../api/absenceReports";
import { useAccountKey } from "../../cache/queryKeys";
import { ACADEMY_ATTENDANCE_QUERIES, FAMILY_ATTENDANCE_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";

export function useUpcomingClassSessions() {
  return useQuery({
    queryKey: useAccountKey("upcomingClassSessions"),
    queryFn: ({ signal }) => absenceReportsApi.listUpcomingClassSessions({ signal }),
    // The form selects the first session, which in a cached list may have ended.
    gcTime: 0,
  });
}

export function useReportAbsence() {
  return useMutation({
    mutationFn: absenceReportsApi.reportAbsence,
    meta: { invalidates: FAMILY_ATTENDANCE_QUERIES },
  });
}

export function useWithdrawAbsenceReport() {
  return useMutation({
    mutationFn: absenceReportsApi.withdrawAbsenceReport,
    meta: { invalidates: FAMILY_ATTENDANCE_QUERIES },
  });
}

export function useAbsenceReports() {
  const { id } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("absenceReports", id),
    queryFn: ({ signal }) => absenceReportsApi.listAbsenceReports(id, { signal }),
  });
}

export function useDecideAbsenceReport() {
  return useMutation({
    mutationFn: absenceReportsApi.decideAbsenceReport,
    meta: { invalidates: ACADEMY_ATTENDANCE_QUERIES },
  });
}
