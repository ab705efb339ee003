import type { FakeHandlers } from "../types";

export function createInquiryRoutes() {
  const handlers: FakeHandlers = {};
  return { handlers };
}
