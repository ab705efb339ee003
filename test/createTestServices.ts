import type { DeviceServices } from "../src/services/DeviceServices";
import { createMockMapHost } from "./createMockMapHost";
import { createMockLocation, createMockNotifications, createMockQrScanner } from "./mockServices";

export function createTestServices() {
  return {
    audio: { startLoop: jest.fn().mockResolvedValue(undefined), stopLoop: jest.fn() },
    deviceName: "Galaxy S25",
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    haptics: { play: jest.fn() },
    keepAwake: { activate: jest.fn(() => jest.fn()) },
    links: { subscribe: jest.fn(() => jest.fn()) },
    location: createMockLocation(),
    mapHost: createMockMapHost(),
    network: { subscribe: jest.fn() },
    notifications: createMockNotifications(),
    pdf: { share: jest.fn().mockResolvedValue(undefined) },
    workbooks: { share: jest.fn().mockResolvedValue(undefined) },
    qrScanner: createMockQrScanner(),
    systemApps: {
      openSettings: jest.fn(),
      openLocationSettings: jest.fn(),
      openDialer: jest.fn(),
      openTextMessage: jest.fn(),
      openUrl: jest.fn(),
      shareText: jest.fn(),
    },
    tokenStorage: { read: jest.fn(), write: jest.fn(), clear: jest.fn() },
  } satisfies DeviceServices;
}
