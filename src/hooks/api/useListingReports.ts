import { useQuery } from "@tanstack/react-query";
import {
  listListingReports,
  reportListing,
  settleListingReport,
  type ReportSettlement,
} from "../../api/listingReports";
import type { RequestBody } from "../../api/types";
import { useAccountKey } from "../../cache/queryKeys";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

export function useReportListing(academyId: string) {
  return useIdempotentMutation(
    (report: RequestBody<"reportListing">, options) => reportListing(academyId, report, options),
    { invalidates: ["listingReports"] },
  );
}

export function useListingReports() {
  const { id } = useCurrentAcademy();
  return useQuery({
    queryKey: useAccountKey("listingReports", id),
    queryFn: ({ signal }) => listListingReports(id, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useSettleListingReport() {
  const { id } = useCurrentAcademy();
  return useIdempotentMutation(
    (settlement: ReportSettlement, options) => settleListingReport(id, settlement, options),
    { invalidates: ["listingReports"] },
  );
}
