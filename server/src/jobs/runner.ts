import { Logger, parseCronItems, run, type RunnerOptions, type Task } from "graphile-worker";
import pg from "pg";
import { handleConnectionErrors } from "../db/pool.ts";
import type { Dependencies } from "../dependencies.ts";
import { jobs } from "./registry.ts";

const JOB_CONCURRENCY = 8;
const QUEUE_POOL_SIZE = 4;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const context = { ...dependencies, db: dependencies.pool };
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.execute(payload, context),
  ]);
  return {
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === "error") dependencies.logger.error(message);
    }),
  };
}

/** Runs queued and scheduled jobs until the returned function is called. */
export async function startJobRunner(dependencies: Dependencies): Promise<() => Promise<void>> {
  // graphile-worker needs the default type parsers, so it cannot share the API's pool.
  const pgPool = new pg.Pool({
    connectionString: dependencies.settings.DATABASE_URL,
    max: QUEUE_POOL_SIZE,
  });
  handleConnectionErrors(pgPool, (error) =>
    dependencies.logger.warn({ err: error }, "job queue connection lost"),
  );
  const cronItems = jobs.flatMap((job) =>
    job.schedule ? [{ task: job.name, match: job.schedule }] : [],
  );
  const runner = await run({
    ...createRunnerOptions(dependencies),
    pgPool,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
