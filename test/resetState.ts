import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { cleanupAsync } from "@testing-library/react-native/pure";
import { queryClient } from "../src/cache/queryClient";
import { initializeTranslations } from "../src/locales/i18n";
import { useAppUpdateStore } from "../src/state/appUpdate";
import { clearComparisonConflict } from "../src/state/comparisonConflict";
import { restorePersistedStores } from "../src/state/createPersistedStore";
import { closeDialog, useDialogStore } from "../src/state/dialog";
import { useSearchSessionStore } from "../src/state/search";
import { setSearchMapView } from "../src/state/searchMapView";
import { setKioskSession, setSession } from "../src/state/session";
import { useSheetStore } from "../src/state/sheets";
import { hideToast } from "../src/state/toast";
import { startEditQueue } from "../src/sync/editQueue";
import { failOnConsole } from "./failOnConsole";
import { resetTestEnvironment } from "./testEnvironment";

/** A Friday. */
const TEST_START_TIME = new Date("2027-01-08T12:00:00+09:00");

let stopEditQueue: () => void;

beforeAll(async () => {
  await initializeTranslations();
});

beforeEach(async () => {
  // This also discards the timers of the previous test.
  jest.useFakeTimers({ now: TEST_START_TIME });
  resetTestEnvironment();
  onlineManager.setOnline(true);
  queryClient.clear();
  setSession(null);
  setKioskSession(null);
  closeDialog(false);
  useDialogStore.setState(useDialogStore.getInitialState());
  useSheetStore.setState(useSheetStore.getInitialState());
  useAppUpdateStore.setState({ isRequired: false });
  hideToast();
  clearComparisonConflict();
  setSearchMapView(null);
  useSearchSessionStore.setState(useSearchSessionStore.getInitialState());
  await AsyncStorage.clear();
  await restorePersistedStores();
  stopEditQueue = startEditQueue();
});

afterEach(async () => {
  stopEditQueue();
  // The library's own cleanup yields to timers first, which would update the tree outside act().
  await cleanupAsync();
});

failOnConsole();
