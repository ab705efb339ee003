import { useMutation, useQuery } from "@tanstack/react-query";
import {
  correctReport,
  countReportDrafts,
  deleteReportDraft,
  generateReports,
  getReport,
  listOutdatedReportDrafts,
  listReports,
  listStudentReports,
  sendReports,
  updateReportDraft,
} from "../../api/reports";
import type { RequestBody } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { REPORT_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

const MODEL_POLLING_INTERVAL_MS = 3000;

export function useReports(period: string, { isEnabled = true } = {}) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("reports", academyId, period),
    queryFn: ({ signal }) => listReports(academyId, period, { signal }),
    enabled: isEnabled,
    refetchInterval: ({ state }) =>
      state.data?.items.some((report) => report.isModelPending) ? MODEL_POLLING_INTERVAL_MS : false,
    meta: { isCachedOffline: true },
  });
}

/** Apart from useReports, which polls, because the server recomputes each draft's figures. */
export function useOutdatedReportDrafts(period: string, { isEnabled = true } = {}) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("outdatedReportDrafts", academyId, period),
    queryFn: ({ signal }) => listOutdatedReportDrafts(academyId, period, { signal }),
    enabled: isEnabled,
    // Any grade or attendance edit can change the result, so each visit to the list fetches it.
    gcTime: 0,
  });
}

export function useReport(reportId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("report", academyId, reportId),
    queryFn: ({ signal }) => getReport(academyId, reportId, { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.isModelPending ? MODEL_POLLING_INTERVAL_MS : false,
  });
}

export function useStudentReports(rosterEntryId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("studentReports", academyId, rosterEntryId),
    queryFn: ({ signal }) => listStudentReports(academyId, rosterEntryId, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useReportDraftCounts() {
  const { id: academyId } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("reportDraftCounts", academyId),
    queryFn: ({ signal }) => countReportDrafts(academyId, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useGenerateReports() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (body: RequestBody<"generateReports">) => generateReports(academyId, body),
    meta: { invalidates: REPORT_QUERIES },
  });
}

/** Returns a function that fetches the report as the server has it now. */
export function useFetchLatestReport(reportId: string) {
  const { id: academyId } = useCurrentAcademy();
  return () => getReport(academyId, reportId, {});
}

export function useUpdateReportDraft(reportId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (body: RequestBody<"updateReportDraft">) =>
      updateReportDraft(academyId, reportId, body),
    meta: { invalidates: REPORT_QUERIES },
  });
}

export function useDeleteReportDraft(reportId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: () => deleteReportDraft(academyId, reportId),
    meta: { invalidates: REPORT_QUERIES },
  });
}

export function useSendReports() {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (body: RequestBody<"sendReports">, options) => sendReports(academyId, body, options),
    { invalidates: REPORT_QUERIES },
  );
}

export function useCorrectReport(reportId: string) {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (body: RequestBody<"correctReport">, options) =>
      correctReport(academyId, reportId, body, options),
    { invalidates: REPORT_QUERIES },
  );
}
