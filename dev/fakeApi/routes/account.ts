import type { FakeHandlers } from "../types";

export function createAccountRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
