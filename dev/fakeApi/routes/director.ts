import type { FakeHandlers } from "../types";

export function createDirectorRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
