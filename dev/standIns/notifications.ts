import type { DeviceNotifications } from "../../src/services/notifications";
import {
  recordSystemCall,
  subscribeToSimulatedEvent,
  useDeviceSimulation,
} from "../deviceSimulation";
import { createSimulatedPermission } from "./permission";

export const simulatedNotifications: DeviceNotifications = {
  ...createSimulatedPermission("notificationPermission"),
  configureChannels: () => Promise.resolve(),

  getPushToken() {
    const token = useDeviceSimulation.getState().pushToken;
    return Promise.resolve(token === null ? null : { platform: "android", token });
  },

  subscribeToPushToken: (listener) =>
    useDeviceSimulation.subscribe(({ pushToken: token }, { pushToken: previousToken }) => {
      if (token !== null && token !== previousToken) listener({ platform: "android", token });
    }),

  subscribeToReceived: (listener) => subscribeToSimulatedEvent("receivedNotification", listener),
  subscribeToTaps: (listener) => subscribeToSimulatedEvent("tappedNotification", listener),
  dismissAll: () => recordSystemCall("dismissNotifications"),
  scheduleLocal: ({ id }) => recordSystemCall("scheduleNotification", id),
  cancelLocal: (id) => recordSystemCall("cancelNotification", id),
};
