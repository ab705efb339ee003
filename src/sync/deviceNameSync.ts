import { onlineManager } from "@tanstack/react-query";
import { setDeviceName } from "../api/account";
import { fieldLimits } from "../api/fieldLimits";
import { getValidSession } from "../state/session";
import { subscribeToSyncTriggers } from "./subscribeToSyncTriggers";

/** Names this phone in the account's list of signed-in phones, once for each launch and sign-in. */
export function startDeviceNameSync(deviceName: string): () => void {
  let namedToken: string | null = null;

  function reportDeviceName(): void {
    const token = getValidSession()?.token;
    if (!token || token === namedToken || !onlineManager.isOnline()) return;
    namedToken = token;
    setDeviceName(deviceName.slice(0, fieldLimits.setDeviceName.deviceName)).catch(() => {
      namedToken = null;
    });
  }

  reportDeviceName();
  return subscribeToSyncTriggers(reportDeviceName);
}
