import { useMutation, type MutationMeta } from "@tanstack/react-query";
import { useRef } from "react";
import { hasErrorCode, NetworkError } from "../../api/errors";
import { LOST_RESPONSE_RETRY } from "./useIdempotentMutation";

/**
 * A mutation that ends the caller's own membership. The server authorizes before it reads an
 * idempotency key, so `forbidden` after a lost response means that the earlier attempt succeeded.
 */
export function useEndMembership(
  send: (academyId: string) => Promise<unknown>,
  meta: MutationMeta,
) {
  const hasLostResponseRef = useRef(false);

  return useMutation({
    ...LOST_RESPONSE_RETRY,
    meta,
    async mutationFn(academyId: string) {
      try {
        await send(academyId);
      } catch (error) {
        if (hasLostResponseRef.current && hasErrorCode(error, "forbidden")) return;
        if (error instanceof NetworkError) hasLostResponseRef.current = true;
        throw error;
      }
    },
  });
}
