import type { z } from "zod";
import type { Context } from "../dependencies.ts";

interface JobDefinition<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A crontab pattern in UTC. A scheduled job receives an empty payload. */
  schedule?: string;
  /** A rejection schedules a retry, so the work must be safe to repeat. */
  run: (payload: Payload, context: Context) => Promise<void>;
}

export interface Job<Payload = unknown> extends Omit<JobDefinition<Payload>, "run"> {
  execute: (storedPayload: unknown, context: Context) => Promise<void>;
}

export function defineJob<Payload>({ run, ...definition }: JobDefinition<Payload>): Job<Payload> {
  return {
    ...definition,
    execute: (storedPayload, context) => run(definition.payload.parse(storedPayload), context),
  };
}
