import type { SystemApps } from "../../src/services/systemApps";
import { recordSystemCall } from "../deviceSimulation";

export const recordedSystemApps: SystemApps = {
  openSettings: () => recordSystemCall("openSettings"),
  openLocationSettings: () => recordSystemCall("openLocationSettings"),
  openDialer: (phoneNumber) => recordSystemCall("openDialer", phoneNumber),
  openTextMessage: (phoneNumber, body) =>
    recordSystemCall("openTextMessage", body ? `${phoneNumber}\n${body}` : phoneNumber),
  openUrl: (url) => recordSystemCall("openUrl", url),
  shareText: (text) => recordSystemCall("shareText", text),
};
