import { runWithTransactionContext } from "../src/db/transaction.ts";
import type { Context } from "../src/dependencies.ts";
import { waitForBlockedProcess } from "./waitForBlockedProcess.ts";

/**
 * Runs `firstWrite` in a transaction, starts `secondWrite`, and commits once `secondWrite` waits for
 * a lock. Returns the result of `secondWrite`.
 */
export async function runDuringTransaction<Result>(
  context: Context,
  firstWrite: (transactionContext: Context) => Promise<unknown>,
  secondWrite: () => PromiseLike<Result>,
): Promise<Result> {
  const { pendingResult } = await runWithTransactionContext(context, async (transactionContext) => {
    await firstWrite(transactionContext);
    const pendingResult = Promise.resolve(secondWrite());
    // It can reject before the commit returns, which would count as an unhandled rejection.
    pendingResult.catch(() => undefined);
    await waitForBlockedProcess(context.db);
    return { pendingResult };
  });
  return pendingResult;
}
