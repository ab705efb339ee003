import type { FakeHandlers } from "../types";

export function createCommunityRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
