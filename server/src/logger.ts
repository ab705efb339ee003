import { pino, type DestinationStream, type Logger } from "pino";
import type { ServerSettings } from "./settings.ts";

export function createLogger(
  level: ServerSettings["LOG_LEVEL"],
  destination?: DestinationStream,
): Logger {
  // Errors from pg and HTTP clients carry row values and credentials in their other properties.
  const serializeError = (error: unknown) =>
    error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };
  return pino({ level, serializers: { err: serializeError } }, destination);
}
