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

  async openTextMessage(phoneNumber, body) {
    const separator = Platform.OS === "ios" ? "&" : "?";
    const query = body ? `${separator}body=${encodeURIComponent(body)}` : "";
    await Linking.openURL(`sms:${phoneNumber.replace(/\D/g, "")}${query}`);
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
