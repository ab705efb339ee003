import { Logger, parseCronItems, type RunnerOptions, type Task } from "graphile-worker";
import pg from "pg";
import { handleConnectionErrors } from "../db/pool.ts";
import { createPoolContext } from "../db/pools.ts";
import type { Dependencies } from "../dependencies.ts";
import type { Job, WorkerPoolName } from "./defineJob.ts";
import { createHeartbeat, HEARTBEAT_INTERVAL_MS } from "./heartbeat.ts";
import { jobs as allJobs } from "./registry.ts";
import { superviseWorkerPool } from "./superviseWorkerPool.ts";

const WORKER_COUNTS: Record<WorkerPoolName, number> = {
  alarm: 16,
  urgent: 24,
  push: 2,
  background: 8,
};

/** Each worker pool holds one connection for LISTEN; the rest fetch and complete jobs. */
const QUEUE_POOL_SIZE = 7;
const ALARM_QUEUE_POOL_SIZE = 3;
const QUEUE_TIMEOUT_MS = 8000;

/** A scheduled run that falls in a restart or an outage of up to this length starts afterwards. */
const SCHEDULE_BACKFILL_MS = 600_000;

export function createRunnerOptions(dependencies: Dependencies, jobs = allJobs): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => {
    const poolName = job.workerPool === "alarm" ? "alarmPool" : "pool";
    const context = createPoolContext(dependencies, poolName);
    return [job.name, (payload) => job.execute(payload, context)];
  });
  return {
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === "error") dependencies.logger.error(message);
    }),
    // Without batching, a connection error while completing a job is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

function createCronItems(jobs: Job[]) {
  return parseCronItems(
    jobs.flatMap(({ name, schedule, maxAttempts }) => {
      const options = { maxAttempts, backfillPeriod: SCHEDULE_BACKFILL_MS };
      return schedule ? [{ task: name, match: schedule, options }] : [];
    }),
  );
}

/** graphile-worker needs the default type parsers, so it cannot share the API's pool. */
function createQueuePool({ settings, logger }: Dependencies, size: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: size,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    query_timeout: QUEUE_TIMEOUT_MS,
  });
  handleConnectionErrors(pool, (error) => logger.warn({ err: error }, "job queue connection lost"));
  return pool;
}

/** Runs queued and scheduled jobs until the returned function is called. */
export function startJobRunner(dependencies: Dependencies): () => Promise<void> {
  const { logger } = dependencies;
  const queuePool = createQueuePool(dependencies, QUEUE_POOL_SIZE);
  const alarmQueuePool = createQueuePool(dependencies, ALARM_QUEUE_POOL_SIZE);
  const livePoolIds = new Set<string>();
  const controller = new AbortController();

  const supervisors = Object.entries(WORKER_COUNTS).map(([poolName, concurrency]) => {
    const jobs = allJobs.filter((job) => job.workerPool === poolName);
    return superviseWorkerPool(
      {
        ...createRunnerOptions(dependencies, jobs),
        pgPool: poolName === "alarm" ? alarmQueuePool : queuePool,
        concurrency,
        parsedCronItems: createCronItems(jobs),
      },
      { logger, livePoolIds, signal: controller.signal },
    );
  });
  const sendHeartbeat = createHeartbeat(queuePool, logger, livePoolIds);
  const heartbeatTimer = setInterval(() => void sendHeartbeat(), HEARTBEAT_INTERVAL_MS);

  return async () => {
    controller.abort();
    await Promise.all(supervisors);
    clearInterval(heartbeatTimer);
    await Promise.all([queuePool.end(), alarmQueuePool.end()]);
  };
}
