import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../db/query.ts";
import type { Job } from "./defineJob.ts";

interface EnqueueOptions {
  /** A lower number runs first. */
  priority?: number;
  maxAttempts?: number;
  /** Measured on PostgreSQL's clock, which the queue uses. */
  delayMs?: number;
  /** Replaces the waiting job that has the same key. */
  jobKey?: string;
}

/** Pass the transaction of the write that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { priority = 0, maxAttempts = job.maxAttempts, delayMs = 0, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT 1 FROM graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)},
        priority := ${priority}, max_attempts := ${maxAttempts}, job_key := ${jobKey ?? null},
        run_at := now() + ${delayMs} * interval '1 millisecond')`,
  );
}

export function listFailedJobs(db: Database, since: Date) {
  return queryRows<{ failedAt: string; job: string; attemptsLeft: number; error: string }>(
    db,
    sql`
      SELECT updated_at AS "failedAt", task_identifier AS job,
        max_attempts - attempts AS "attemptsLeft", last_error AS error
      FROM graphile_worker.jobs WHERE last_error IS NOT NULL AND updated_at >= ${since}
      ORDER BY updated_at`,
  );
}

/** graphile-worker keeps a job that has used all its attempts indefinitely. */
export async function deleteFailedJobs(db: Database, minAgeDays: number): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT 1 FROM graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND run_at < now() - ${minAgeDays} * interval '1 day'))`,
  );
}

/** Heartbeats use PostgreSQL's clock, so clock skew between server processes does not matter. */
export async function recordHeartbeats(db: Database, workerPoolIds: string[]): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO worker_pool_heartbeats (worker_pool_id, recorded_at)
      SELECT unnest(${workerPoolIds}::text[]), now()
      ON CONFLICT (worker_pool_id) DO UPDATE SET recorded_at = excluded.recorded_at`,
  );
}

/** Unlocks the jobs of every worker pool that has recorded no heartbeat for `timeoutMs`. */
export async function releaseStaleLocks(db: Database, timeoutMs: number): Promise<void> {
  const cutoff = sql`now() - ${timeoutMs} * interval '1 millisecond'`;
  await executeStatement(db, sql`DELETE FROM worker_pool_heartbeats WHERE recorded_at < ${cutoff}`);
  // The condition on locked_at exempts a new pool, which can lock a job before its first heartbeat.
  await executeStatement(
    db,
    sql`
      SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < ${cutoff}
        EXCEPT
        SELECT worker_pool_id FROM worker_pool_heartbeats))`,
  );
}
