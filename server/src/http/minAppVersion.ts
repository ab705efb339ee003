import type { Request } from "express";
import { appVersionSchema, isOlderVersion } from "../domain/appVersion.ts";
import { ApiError } from "../errors/ApiError.ts";

/** Builds before 1.2.0 send no App-Version header. */
const versionHeaderSchema = appVersionSchema.catch("1.0.0");

/** MIN_APP_VERSION does not apply to these, so they must stay compatible with every released app. */
export const VERSION_EXEMPT_OPERATION_IDS = new Set([
  // The child's alarm and position
  "sendAlarmAlert",
  "getAlarmReceipt",
  "stopAlarm",
  "getLocationSharingStatus",
  "giveLocationConsent",
  "withdrawLocationConsent",
  "listLocationShares",
  "startLocationShare",
  "updateSharedPosition",
  "pauseLocationShare",
  "endLocationShare",
  // The guardian's view of them
  "listChildSafetyStatuses",
  "getChildAlarm",
  "markAlarmOpened",
  "getChildLocation",
  "requestLocationShare",
  "registerPushToken",
  "unregisterPushToken",
  "listNotifications",
  "markNotificationsRead",
  // The session and the phone numbers that an alarm needs
  "requestSignInCode",
  "verifySignInCode",
  "signInWithPairingCode",
  "signOut",
  "getProfile",
  // The update screen
  "getStoreLinks",
  "getSupportContact",
  // Load balancers
  "getHealth",
  "getReadiness",
]);

export function assertSupportedAppVersion(
  request: Request,
  operationId: string,
  minVersion: string | undefined,
): void {
  if (minVersion === undefined || VERSION_EXEMPT_OPERATION_IDS.has(operationId)) return;
  const version = versionHeaderSchema.parse(request.get("App-Version"));
  if (isOlderVersion(version, minVersion)) {
    throw new ApiError(
      "appUpdateRequired",
      `App-Version must be at least ${minVersion}, received ${version}`,
    );
  }
}
