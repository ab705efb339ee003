import type { SystemApps } from "../../src/services/systemApps";
import { recordSystemCall } from "../deviceSimulation";

export const recordedSystemApps: SystemApps = {
  openSettings: () => recordSystemCall("openSettings"),
  openLocationSettings: () => recordSystemCall("openLocationSettings"),
  openDialer: (phoneNumber) => recordSystemCall("openDialer", phoneNumber),
  shareText: (text) => recordSystemCall("shareText", text),
};
