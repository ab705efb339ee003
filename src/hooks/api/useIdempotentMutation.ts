import { hashKey, useMutation, type MutationMeta } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import type { RequestOptions } from "../../api/client";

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
