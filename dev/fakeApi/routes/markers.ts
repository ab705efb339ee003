import type { FakeHandlers } from "../types";

export function createMarkerRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
