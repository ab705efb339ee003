import type { QueryFilters } from "@tanstack/react-query";
import { queryClient } from "../cache/queryClient";
import { ACCOUNT_SCOPE, DIRECTORY_SCOPE } from "../cache/queryKeys";

// A tab stays mounted, so its queries are not fetched again unless a listener does it.

function refetchActiveQueries(filters: QueryFilters): void {
  void queryClient.refetchQueries({ ...filters, type: "active" }, { cancelRefetch: false });
}

export const ACCOUNT_TAB_LISTENERS = {
  tabPress: () => refetchActiveQueries({ queryKey: [ACCOUNT_SCOPE] }),
  focus: () => refetchActiveQueries({ queryKey: [ACCOUNT_SCOPE], stale: true }),
};

/** Has no focus listener: going back from an academy must not reorder the results. */
export const DIRECTORY_TAB_LISTENERS = {
  tabPress: () => refetchActiveQueries({ queryKey: [DIRECTORY_SCOPE], stale: true }),
};
