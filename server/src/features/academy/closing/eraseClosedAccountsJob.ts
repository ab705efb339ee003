import { z } from "zod";
import { runInTransaction } from "../../../db/transaction.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { getLedgerCutoff } from "../billing/retention.ts";
import {
  eraseAccountRecords,
  listAccountsClosedBefore,
  lockClosedAccount,
} from "./erasureQueries.ts";
import { getReopeningCutoff } from "./retention.ts";

/** Repeats for every closed account, because families unlink and ledgers expire later. */
export const eraseClosedAccountsJob = defineJob({
  name: "eraseClosedAccounts",
  // 03:45 in Seoul.
  schedule: "45 18 * * *",
  payload: z.object({}),
  async run(_payload, { pool, clock }) {
    const now = clock.now();
    for (const { accountId } of await listAccountsClosedBefore(pool, getReopeningCutoff(now))) {
      await runInTransaction(pool, async (db) => {
        if (!(await lockClosedAccount(db, accountId))) return;
        await eraseAccountRecords(db, accountId, getLedgerCutoff(now));
      });
    }
  },
});
