import type { FakeHandlers } from "../types";

export function createSafetyRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
