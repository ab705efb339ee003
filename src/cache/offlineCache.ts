import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { createBoundedStorage } from "./boundedStorage";

const KEY_PREFIX = "query";
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Raise this when a cached response changes shape; older entries are then discarded. */
const CACHE_FORMAT_VERSION = "3";

// Android allows 6 MB in total and 2 MB for one value, and a Hangul character takes three bytes.
// The rest stays free for pending edits.
const cacheStorage = createBoundedStorage({
  keyPrefix: KEY_PREFIX,
  maxEntryLength: 500_000,
  maxTotalLength: 1_500_000,
});

/** Keeps the data of queries with `meta.isCachedOffline` across restarts, one key for each query. */
export const { persisterFn: offlinePersister, removeQueries: removeStoredQueries } =
  experimental_createQueryPersister({
    storage: cacheStorage,
    prefix: KEY_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    refetchOnRestore: "always",
    filters: { predicate: (query) => query.meta?.isCachedOffline === true },
  });
