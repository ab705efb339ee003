import { EventEmitter } from "node:events";
import { setTimeout } from "node:timers/promises";
import { run, type Runner, type RunnerOptions, type WorkerEvents } from "graphile-worker";
import type { Logger } from "pino";

const RESTART_DELAY_MS = 1000;

/** The time that a pool gets to record its results after its last worker stops. */
const RESULT_FLUSH_TIMEOUT_MS = 3000;

interface Supervision {
  logger: Logger;
  signal: AbortSignal;
  /** Holds the id of each worker pool from its creation until its last job ends. */
  livePoolIds: Set<string>;
}

function waitForFailureOrAbort(events: WorkerEvents, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function stopWaiting() {
      signal.removeEventListener("abort", stopWaiting);
      resolve();
    }
    signal.addEventListener("abort", stopWaiting);
    events.once("worker:getJob:error", stopWaiting);
    events.once("pool:gracefulShutdown", stopWaiting);
    if (signal.aborted) stopWaiting();
  });
}

/**
 * Keeps the pool's id in `livePoolIds` until its last worker stops, and resolves then. The pool's
 * own promise is unusable: in graphile-worker 0.17 it never settles after several results could not
 * be recorded, and the jobs of a pool that stays in `livePoolIds` are never unlocked.
 */
function trackWorkers(events: WorkerEvents, livePoolIds: Set<string>): Promise<void> {
  return new Promise((resolve) => {
    events.once("pool:create", ({ workerPool }) => {
      let workerCount = 0;
      livePoolIds.add(workerPool.id);
      events.on("worker:create", () => (workerCount += 1));
      events.on("worker:stop", () => {
        workerCount -= 1;
        if (workerCount > 0) return;
        livePoolIds.delete(workerPool.id);
        resolve();
      });
    });
  });
}

/** `stop` rejects when the runner has already stopped itself. */
async function drainRunner(runner: Runner, workersStopped: Promise<void>): Promise<void> {
  await Promise.race([
    Promise.allSettled([runner.stop(), runner.promise]),
    workersStopped.then(() => setTimeout(RESULT_FLUSH_TIMEOUT_MS)),
  ]);
}

/**
 * Keeps one worker pool running until `signal` aborts, then waits for its jobs. graphile-worker
 * shuts a pool down when it cannot record a job's result, and reconnects its listener only after a
 * backoff of up to a minute. So a pool is replaced after any database error, while the jobs that
 * it has started run to their end.
 */
export async function superviseWorkerPool(
  options: RunnerOptions,
  { logger, signal, livePoolIds }: Supervision,
): Promise<void> {
  const drainingRunners: Promise<void>[] = [];
  while (!signal.aborted) {
    const events: WorkerEvents = new EventEmitter();
    const workersStopped = trackWorkers(events, livePoolIds);
    try {
      const runner = await run({ ...options, events });
      await waitForFailureOrAbort(events, signal);
      drainingRunners.push(drainRunner(runner, workersStopped));
    } catch (error) {
      logger.error({ err: error }, "worker pool failed to start");
    }
    // An abort rejects the timer, and the loop condition handles it.
    await setTimeout(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
  }
  await Promise.all(drainingRunners);
}
