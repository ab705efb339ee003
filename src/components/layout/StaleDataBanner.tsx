import type { UseQueryResult } from "@tanstack/react-query";
import { ConnectionBanner } from "./ConnectionBanner";

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, "dataUpdatedAt" | "isRefetchError" | "refetch">;
}

/** The ConnectionBanner of one query. */
export function StaleDataBanner({ query }: StaleDataBannerProps) {
  return (
    <ConnectionBanner
      updatedAtMs={query.dataUpdatedAt}
      hasRefreshFailed={query.isRefetchError}
      onRetry={query.refetch}
    />
  );
}
