import type { FakeHandlers } from "../types";

export function createFavoriteRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
