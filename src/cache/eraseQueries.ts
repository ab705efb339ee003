import type { QueryKey } from "@tanstack/react-query";
import { removeStoredQueries } from "./offlineCache";
import { queryClient } from "./queryClient";

/** Erases the queries under `queryKey` from storage, and from memory unless a screen uses them. */
export async function eraseUnusedQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await removeStoredQueries({ queryKey });
  queryClient.removeQueries({ queryKey, type: "inactive" });
}

/**
 * Erases the queries under `queryKey` from storage and from memory. One that a screen uses is
 * fetched again first, so that the screen and its open form stay mounted where access continues.
 */
export async function eraseQueries(queryKey: QueryKey): Promise<void> {
  await eraseUnusedQueries(queryKey);
  await queryClient.invalidateQueries({ queryKey });

  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ queryKey })) {
    if (query.state.status === "error") query.setState({ data: undefined, dataUpdatedAt: 0 });
    // Its screen closed before the response arrived.
    else if (query.state.isInvalidated && !query.isActive()) queryCache.remove(query);
  }
}
