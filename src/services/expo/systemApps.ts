import { Linking, Platform, Share } from "react-native";
import type { SystemApps } from "../systemApps";

export const expoSystemApps: SystemApps = {
  openSettings: () => Linking.openSettings(),

  openLocationSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),

  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/\D/g, "")}`);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
