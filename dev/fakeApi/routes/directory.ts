import type { FakeHandlers } from "../types";

export function createDirectoryRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
