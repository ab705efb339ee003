import { createFakeAdapter, type RecordedRequest } from "./createFakeAdapter";
import { createHealthRoutes } from "./routes/health";
import type { FakeHandlers } from "./types";

/**
 * The API in memory. A test adds records to a feature's store, or replaces an entry of `handlers`
 * to make an operation fail.
 */
export function createFakeApi() {
  const features = {
    health: createHealthRoutes(),
  };
  const handlers: FakeHandlers = {};
  for (const feature of Object.values(features)) Object.assign(handlers, feature.handlers);

  const requests: RecordedRequest[] = [];
  return { ...features, handlers, requests, adapter: createFakeAdapter(handlers, requests) };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
