import { navigationRef } from "../src/navigation/navigationRef";
import { useDeviceSimulation, type DeviceSimulation } from "./deviceSimulation";
import { SIMULATION_STORAGE_KEY } from "./storageKeys";

declare global {
  interface Window {
    /** Lets the end-to-end tests control the stand-ins and open a screen directly. */
    preview: { simulation: typeof useDeviceSimulation; navigation: typeof navigationRef };
  }
}

// Phones wrap Korean at word boundaries and draw no focus ring around an input.
const PHONE_LIKE_CSS = `
  * { word-break: keep-all; overflow-wrap: anywhere; scrollbar-width: none; }
  input, textarea { outline: none; }`;

/** Keeps the simulation across a reload, which stands for a restart of the app. */
function persistSimulation(): void {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- Only this function and the end-to-end tests write the key.
  const stored: Partial<DeviceSimulation> = JSON.parse(
    sessionStorage.getItem(SIMULATION_STORAGE_KEY) ?? "{}",
  );
  useDeviceSimulation.setState(stored);
  useDeviceSimulation.subscribe((state) =>
    sessionStorage.setItem(SIMULATION_STORAGE_KEY, JSON.stringify(state)),
  );
}

export function setUpBrowserPreview(): void {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: PHONE_LIKE_CSS }),
  );
  persistSimulation();
  window.preview = { simulation: useDeviceSimulation, navigation: navigationRef };
}
