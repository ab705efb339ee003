import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createSafetyRoutes() {
  const status: Schemas["LocationSharingStatus"] = { consentedAt: null, activeShare: null };
  const share: Schemas["ActiveLocationShare"] = { id: "share", remainingSeconds: 7200 };
  const receipt: Schemas["AlarmReceipt"] = { isPushAccepted: false, openerName: null };
  const childAlarm: Schemas["ChildAlarm"] = { childName: "Jiwoo", childPhone: null, alarm: null };
  const childLocation: Schemas["ChildLocation"] = {
    childName: "Jiwoo",
    isPaired: true,
    alarmAt: null,
    remainingSeconds: null,
    isPaused: false,
    endedAt: null,
    position: null,
  };
  const childStatuses: Schemas["ChildSafetyStatus"][] = [];

  const handlers: FakeHandlers = {
    getLocationSharingStatus: () => status,
    giveLocationConsent: () => Object.assign(status, { consentedAt: new Date().toISOString() }),
    withdrawLocationConsent: () => Object.assign(status, { consentedAt: null }),
    listLocationShares: () => ({ items: [], nextCursor: null }),
    startLocationShare: () => share,
    updateSharedPosition: () => undefined,
    pauseLocationShare: () => undefined,
    endLocationShare: () => undefined,
    sendAlarmAlert: () => ({ share: status.activeShare }),
    getAlarmReceipt: () => receipt,
    stopAlarm: () => undefined,
    getChildAlarm: () => childAlarm,
    markAlarmOpened: () => undefined,
    getChildLocation: () => childLocation,
    listChildSafetyStatuses: () => ({ items: childStatuses }),
  };
  return { status, share, receipt, childAlarm, childLocation, childStatuses, handlers };
}
