import {
  findAccessFault,
  POSITION_UPDATE_INTERVAL_MS,
  type DeviceLocation,
  type PositionListener,
} from "../../src/services/location";
import { recordSystemCall, useDeviceSimulation } from "../deviceSimulation";

const listeners = new Set<PositionListener>();
let updateTimer: ReturnType<typeof setInterval> | undefined;

function reportPosition(): void {
  const { position, locationAccess } = useDeviceSimulation.getState();
  if (updateTimer === undefined || !position || locationAccess !== "granted") return;
  for (const listener of listeners) listener(position);
}

// A changed position is reported at once, so that a test does not wait for the interval.
useDeviceSimulation.subscribe((state, previousState) => {
  if (state.position !== previousState.position) reportPosition();
});

const getAccess = () => Promise.resolve(useDeviceSimulation.getState().locationAccess);

export const simulatedLocation: DeviceLocation = {
  getAccess,
  requestAccess: getAccess,

  async getCurrentPosition(options) {
    const accessFault = findAccessFault(await getAccess(), options);
    if (accessFault) return { status: accessFault };
    const { position } = useDeviceSimulation.getState();
    return position ? { status: "located", position } : { status: "timeout" };
  },

  async startUpdates() {
    clearInterval(updateTimer);
    updateTimer = setInterval(reportPosition, POSITION_UPDATE_INTERVAL_MS);
    setTimeout(reportPosition);
    await recordSystemCall("startPositionUpdates");
    return useDeviceSimulation.getState().positionUpdateMode;
  },

  async stopUpdates() {
    if (updateTimer === undefined) return;
    clearInterval(updateTimer);
    updateTimer = undefined;
    await recordSystemCall("stopPositionUpdates");
  },

  subscribeToUpdates(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
