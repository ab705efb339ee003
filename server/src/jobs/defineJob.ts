import type { z } from "zod";
import type { Context } from "../dependencies.ts";

/** The first attempt and three retries. */
const DEFAULT_MAX_ATTEMPTS = 4;

/**
 * Each pool has its own workers, so the jobs of one never wait for those of another. "alarm" also
 * has its own database connections. "urgent" is for other short, time-critical jobs, and "push" for
 * normal priority pushes.
 */
export type WorkerPoolName = "alarm" | "urgent" | "push" | "background";

interface JobDefinition<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A crontab pattern in UTC. A scheduled job receives an empty payload. */
  schedule?: string;
  /** Defaults to "background". */
  workerPool?: WorkerPoolName;
  maxAttempts?: number;
  /** A rejection schedules a retry, so the work must be safe to repeat. */
  run: (payload: Payload, context: Context) => Promise<void>;
}

export interface Job<Payload = unknown> extends Omit<JobDefinition<Payload>, "run"> {
  workerPool: WorkerPoolName;
  maxAttempts: number;
  execute: (storedPayload: unknown, context: Context) => Promise<void>;
}

export function defineJob<Payload>({ run, ...definition }: JobDefinition<Payload>): Job<Payload> {
  return {
    ...definition,
    workerPool: definition.workerPool ?? "background",
    maxAttempts: definition.maxAttempts ?? DEFAULT_MAX_ATTEMPTS,
    execute: (storedPayload, context) => run(definition.payload.parse(storedPayload), context),
  };
}
