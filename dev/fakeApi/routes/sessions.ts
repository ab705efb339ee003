import type { Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createSessionRoutes() {
  const devices: Schemas["SignedInDevice"][] = [];

  const handlers: FakeHandlers = {
    listSessions: () => ({ items: devices }),
    setDeviceName: () => undefined,
    revokeSession: ({ path }) =>
      devices.splice(devices.indexOf(findById(devices, path.sessionId)), 1),
  };
  return { devices, handlers };
}
