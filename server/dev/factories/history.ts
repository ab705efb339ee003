import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../src/db/query.ts";
import type { Context } from "../../src/dependencies.ts";
import {
  deliverPushesJob,
  deliverUrgentPushesJob,
} from "../../src/features/notifications/deliveryJobs.ts";

/** Returns a context whose clock reads `instant`, so that a service creates past records. */
export function backdateContext(context: Context, instant: Date): Context {
  return { ...context, clock: { now: () => instant } };
}

/** Keeps the notifications of past records from being pushed. */
export async function discardPushJobs(db: Database): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT 1 FROM graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE task_identifier IN (${deliverPushesJob.name}, ${deliverUrgentPushesJob.name})))`,
  );
}
