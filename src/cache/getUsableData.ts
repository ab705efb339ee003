import { isRetryableError } from "../api/errors";

/** Returns a query's data, unless the server has since refused it (deleted, or access revoked). */
export function getUsableData<Data>(query: {
  data: Data | undefined;
  error: Error | null;
}): Data | undefined {
  return query.error && !isRetryableError(query.error) ? undefined : query.data;
}
