import type { FakeHandlers } from "../types";

export function createHealthRoutes() {
  const handlers: FakeHandlers = { getHealth: () => ({ status: "ok" }) };
  return { handlers };
}
