import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export const OWNED_ACADEMY = { id: "00000000-0000-4000-8000-000000000001", name: "한걸음수학학원" };

export function createDirectorRoutes() {
  const ownership: Schemas["Ownership"] = { academy: OWNED_ACADEMY, verification: null };

  const handlers: FakeHandlers = { getOwnership: () => ownership };
  return { ownership, handlers };
}
