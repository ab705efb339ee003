import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootStackParamList } from "../types/navigation";

/** Navigates from code outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Anything above these would hide the alarm's call buttons, or show a bystander that a call is fake. */
export function isUninterruptibleScreenOpen(): boolean {
  const routeName = navigationRef.getCurrentRoute()?.name;
  return routeName === "Alarm" || routeName === "IncomingCall";
}
