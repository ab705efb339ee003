import { create } from "zustand";

/** What the stand-ins report. The dev panel and the end-to-end tests change it. */
export interface DeviceSimulation {
  isPanelHidden: boolean;
  isOffline: boolean;
  /** What the app asked of the operating system, oldest first. */
  systemCalls: { name: string; argument?: string }[];
}

export const useDeviceSimulation = create<DeviceSimulation>(() => ({
  isPanelHidden: false,
  isOffline: false,
  systemCalls: [],
}));

export function recordSystemCall(name: string, argument?: string): Promise<void> {
  useDeviceSimulation.setState(({ systemCalls }) => ({
    systemCalls: [...systemCalls, { name, argument }],
  }));
  return Promise.resolve();
}
