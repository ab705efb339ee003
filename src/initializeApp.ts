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
import { restoreSession, useSessionStore } from "./state/session";
import { startAccessSync } from "./sync/accessSync";
import { startAccountSync } from "./sync/accountSync";
import { startAlarmSync } from "./sync/alarmSync";
import { startDeviceNameSync } from "./sync/deviceNameSync";
import { startEditQueue } from "./sync/editQueue";
import { startFamilyPrefetch } from "./sync/familyPrefetch";
import { startLocationShareSync, subscribeToPositions } from "./sync/locationShareSync";
import { startSignOutSync } from "./sync/signOutSync";

/** Loads what the first screen needs, and connects the stores to the device services. */
export async function initializeApp(services: DeviceServices): Promise<void> {
  onlineManager.setEventListener(services.network.subscribe);
  AppState.addEventListener("change", (status) => focusManager.setFocused(status === "active"));

  // The recovery screen needs the translations when one of these steps fails.
  const restoration = Promise.all([
    loadFonts(FONT_FILES),
    restorePersistedStores(),
    restoreSession(services.tokenStorage),
  ])
    .then(migrateGuardianContacts)
    .finally(initializeTranslations);
  subscribeToPositions(services.location, restoration);
  await restoration;
  startAlarmSync(services.location);
  startLocationShareSync(services.location);
  startSignOutSync();
  startAccessSync();
  startEditQueue();
  startAccountSync();
  startFamilyPrefetch();
  if (services.deviceName) startDeviceNameSync(services.deviceName);
  if (useSessionStore.getState().hasExpired) openSignIn();

  useSessionStore.subscribe(({ session, hasExpired }, previousState) => {
    const previousUserId = previousState.session?.userId;
    if (previousUserId && previousUserId !== session?.userId) {
      void services.notifications.dismissAll();
      clearBrowsingHistory();
      closeAccountScreens();
    } else if (hasExpired && !previousState.hasExpired) {
      void services.notifications.dismissAll();
      openSignIn();
    } else if (!hasExpired && previousState.hasExpired) {
      void invalidateAccountQueries();
    }
  });
}
