import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createSafetyRoutes() {
  const status: Schemas["LocationSharingStatus"] = { consentedAt: null, activeShare: null };
  const share: Schemas["ActiveLocationShare"] = { id: "share", remainingSeconds: 7200 };

  const handlers: FakeHandlers = {
    getLocationSharingStatus: () => status,
    giveLocationConsent: () => Object.assign(status, { consentedAt: new Date().toISOString() }),
    withdrawLocationConsent: () => Object.assign(status, { consentedAt: null }),
    listLocationShares: () => ({ items: [], nextCursor: null }),
    startLocationShare: () => share,
    updateSharedPosition: () => undefined,
    endLocationShare: () => undefined,
    sendAlarmAlert: () => ({ share: status.activeShare }),
    listChildSafetyStatuses: () => ({ items: [] }),
  };
  return { status, share, handlers };
}
