import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { AppState } from "react-native";
import { invalidateAccountQueries } from "./cache/queryClient";
import { FONT_FILES } from "./constants/fonts";
import { initializeTranslations } from "./locales/i18n";
import { closeAccountScreens, openSignIn } from "./navigation/sessionNavigation";
import "./persistedStores";
import type { DeviceServices } from "./services/DeviceServices";
import { clearBrowsingHistory } from "./state/clearBrowsingHistory";
import { restorePersistedStores } from "./state/createPersistedStore";
import { migrateGuardianContacts } from "./state/migrateGuardianContacts";
import { findSessionChange, restoreSession, useSessionStore } from "./state/session";
import { startAccessSync } from "./sync/accessSync";
import { startAccountSync } from "./sync/accountSync";
import { startAlarmSync } from "./sync/alarmSync";
import { startDeviceNameSync } from "./sync/deviceNameSync";
import { startEditQueue } from "./sync/editQueue";
import { startFamilyPrefetch } from "./sync/familyPrefetch";
import { startLocationShareSync, subscribeToPositions } from "./sync/locationShareSync";
import { startSignOutSync } from "./sync/signOutSync";

async function restoreState({ tokenStorage }: DeviceServices): Promise<void> {
  try {
    await Promise.all([
      loadFonts(FONT_FILES),
      restorePersistedStores(),
      restoreSession(tokenStorage),
    ]);
    await migrateGuardianContacts();
  } finally {
    // The recovery screen needs the translations when a step fails.
    await initializeTranslations();
  }
}

function startSyncs({ location, deviceName }: DeviceServices): void {
  startAlarmSync(location);
  startLocationShareSync(location);
  startSignOutSync();
  startAccessSync();
  startEditQueue();
  startAccountSync();
  startFamilyPrefetch();
  if (deviceName) startDeviceNameSync(deviceName);
}

/** Keeps the open screens and the shown notifications consistent with the session. */
function watchSession({ notifications }: DeviceServices): void {
  if (useSessionStore.getState().hasExpired) openSignIn();

  useSessionStore.subscribe((state, previousState) => {
    switch (findSessionChange(state, previousState)?.kind) {
      case "signedOut":
        void notifications.dismissAll();
        clearBrowsingHistory();
        closeAccountScreens();
        break;
      case "expired":
        void notifications.dismissAll();
        openSignIn();
        break;
      case "renewed":
        void invalidateAccountQueries();
    }
  });
}

/** Loads what the first screen needs, and connects the stores to the device services. */
export async function initializeApp(services: DeviceServices): Promise<void> {
  onlineManager.setEventListener(services.network.subscribe);
  AppState.addEventListener("change", (status) => focusManager.setFocused(status === "active"));

  const restoration = restoreState(services);
  subscribeToPositions(services.location, restoration);
  await restoration;
  startSyncs(services);
  watchSession(services);
}
