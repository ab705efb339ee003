import type { FakeHandlers } from "../types";

export function createFamilyRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
