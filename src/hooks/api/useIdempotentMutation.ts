import { hashKey, onlineManager, useMutation, type MutationMeta } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import type { RequestOptions } from "../../api/client";
import { NetworkError } from "../../api/errors";

/**
 * Mutation options that repeat a request without a response once. Otherwise an applied write would
 * show an error beside the fetched result, and the user could enter it a second time.
 */
export const LOST_RESPONSE_RETRY = {
  retry: (failureCount: number, error: Error) =>
    failureCount === 0 && error instanceof NetworkError && onlineManager.isOnline(),
  retryDelay: 0,
};

/**
 * A mutation for a Send button. A retry with the same variables reuses its idempotency key, so a
 * request whose response was lost does not take effect twice.
 */
export function useIdempotentMutation<Variables, Result>(
  send: (variables: Variables, options: RequestOptions) => Promise<Result>,
  meta?: MutationMeta,
) {
  const keysByVariablesRef = useRef(new Map<string, string>());

  return useMutation({
    ...LOST_RESPONSE_RETRY,
    meta,
    async mutationFn(variables: Variables) {
      const keysByVariables = keysByVariablesRef.current;
      const variablesHash = hashKey([variables]);
      const idempotencyKey = keysByVariables.get(variablesHash) ?? randomUUID();
      keysByVariables.set(variablesHash, idempotencyKey);

      const result = await send(variables, { idempotencyKey });
      keysByVariables.clear();
      return result;
    },
  });
}
