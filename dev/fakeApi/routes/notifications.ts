import type { FakeHandlers } from "../types";

export function createNotificationRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
