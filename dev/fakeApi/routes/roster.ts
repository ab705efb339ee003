import type { FakeHandlers } from "../types";

export function createRosterRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
