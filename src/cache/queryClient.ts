import { MutationCache, QueryClient } from "@tanstack/react-query";
import { clearStoredAcademy } from "../state/ownedAcademy";
import { cacheStorage, offlinePersister } from "./offlineCache";
import { ACCOUNT_SCOPE, DIRECTORY_SCOPE } from "./queryKeys";

const STALE_TIME_MS = 30_000;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isCachedOffline?: boolean };
    /** Set `changesDirectory` on a mutation that changes what guests see. */
    mutationMeta: { changesDirectory?: boolean };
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
  mutationCache: new MutationCache({
    onSuccess(_data, _variables, _result, mutation) {
      void invalidateAccountQueries();
      if (mutation.meta?.changesDirectory) void invalidateDirectoryQueries();
    },
  }),
});

async function invalidateScope(scope: string): Promise<void> {
  const queryKey = [scope];
  // invalidateQueries lets a query's first fetch finish, though its response may predate the write.
  await queryClient.cancelQueries({
    queryKey,
    type: "active",
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
}

export function invalidateAccountQueries(): Promise<void> {
  return invalidateScope(ACCOUNT_SCOPE);
}

export function invalidateDirectoryQueries(): Promise<void> {
  return invalidateScope(DIRECTORY_SCOPE);
}

/** Removes the private data of `userId` from memory and from storage. */
export async function clearAccountCache(userId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [ACCOUNT_SCOPE, userId] });
  clearStoredAcademy(userId);
  await cacheStorage.removeItems((key) => key.includes(userId));
}
