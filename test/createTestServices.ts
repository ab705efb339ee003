import type { DeviceServices } from "../src/services/DeviceServices";

export function createTestServices() {
  return {
    haptics: { play: jest.fn() },
    network: { subscribe: jest.fn() },
    systemApps: { openSettings: jest.fn(), openDialer: jest.fn(), shareText: jest.fn() },
    tokenStorage: { read: jest.fn(), write: jest.fn(), clear: jest.fn() },
  } satisfies DeviceServices;
}
