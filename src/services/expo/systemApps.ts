import { Linking, Share } from "react-native";
import type { SystemApps } from "../systemApps";

export const expoSystemApps: SystemApps = {
  openSettings: () => Linking.openSettings(),

  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/\D/g, "")}`);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
