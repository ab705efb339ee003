import sql from "sql-template-tag";
import { executeStatement, type Database } from "../db/query.ts";
import type { Job } from "./defineJob.ts";

/** The first attempt and three retries. */
const DEFAULT_MAX_ATTEMPTS = 4;

interface EnqueueOptions {
  /** A lower number runs first. */
  priority?: number;
  maxAttempts?: number;
}

/** Pass the transaction of the write that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { priority = 0, maxAttempts = DEFAULT_MAX_ATTEMPTS }: EnqueueOptions = {},
): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT 1 FROM graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)},
        priority := ${priority}, max_attempts := ${maxAttempts})`,
  );
}
