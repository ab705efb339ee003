import { focusManager, onlineManager } from "@tanstack/react-query";
import { setDeviceName } from "../api/account";
import { fieldLimits } from "../api/fieldLimits";
import { getValidSession, useSessionStore } from "../state/session";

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

  const unsubscribeCallbacks = [
    onlineManager.subscribe(reportDeviceName),
    focusManager.subscribe(reportDeviceName),
    useSessionStore.subscribe(reportDeviceName),
  ];
  reportDeviceName();

  return function stopDeviceNameSync() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}
