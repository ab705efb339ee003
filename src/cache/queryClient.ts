import { MutationCache, QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { hasErrorCode, NetworkError } from "../api/errors";
import { offlinePersister, removeStoredQueries } from "./offlineCache";
import { ACCOUNT_SCOPE, hasQueryName } from "./queryKeys";
import type { QueryName } from "./queryNames";

const STALE_TIME_MS = 30_000;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isCachedOffline?: boolean };
    /** `invalidates` names the queries whose data the mutation changes. */
    mutationMeta: { invalidates: QueryName[] };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      networkMode: "offlineFirst",
      retry: false,
      persister: offlinePersister,
    },
    // A mutation fails at once when offline. Edits that wait for a connection use the edit queue.
    mutations: { networkMode: "always" },
  },
  queryCache: new QueryCache({
    onError(error, { queryKey, meta }) {
      const isRefused = hasErrorCode(error, "forbidden") || hasErrorCode(error, "notFound");
      if (isRefused && meta?.isCachedOffline) void removeStoredQueries({ queryKey, exact: true });
    },
  }),
  mutationCache: new MutationCache({
    onSettled(_data, error, _variables, _result, { meta }) {
      // The server may have applied a request whose response was lost.
      const mayBeApplied = !error || error instanceof NetworkError;
      if (meta && mayBeApplied) void invalidateQueries(meta.invalidates);
    },
  }),
});

async function invalidateMatchingQueries(isMatch: (queryKey: QueryKey) => boolean): Promise<void> {
  // invalidateQueries lets a query's first fetch finish, though its response may predate the write.
  await queryClient.cancelQueries({
    type: "active",
    predicate: ({ queryKey, state }) => isMatch(queryKey) && state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: ({ queryKey }) => isMatch(queryKey) });
}

/** Resolves after the active queries among `names` are fetched again. */
export function invalidateQueries(names: QueryName[]): Promise<void> {
  return invalidateMatchingQueries((queryKey) => hasQueryName(queryKey, names));
}

/** For a sign-in or a pull to refresh. A write or a push names its queries instead. */
export function invalidateAccountQueries(): Promise<void> {
  return invalidateMatchingQueries(([scope]) => scope === ACCOUNT_SCOPE);
}
