import type { FakeHandlers } from "../types";

export function createAttendanceRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
