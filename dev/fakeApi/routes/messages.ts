import type { FakeHandlers } from "../types";

export function createMessageRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
