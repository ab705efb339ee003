import { StackActions } from "@react-navigation/native";
import { navigationRef } from "./navigationRef";

/** Closes the screens that an account opened, and opens sign-in if its session expired. */
export function closeAccountScreens({ hasExpired }: { hasExpired: boolean }): void {
  if (!navigationRef.isReady()) {
    const removeListener = navigationRef.addListener("ready", () => {
      removeListener();
      closeAccountScreens({ hasExpired });
    });
    return;
  }
  navigationRef.dispatch(StackActions.popTo("Tabs"));
  // The alarm screen refuses the pop, and sign-in must not cover its call buttons.
  const isAlarmOpen = navigationRef.getCurrentRoute()?.name === "Alarm";
  if (hasExpired && !isAlarmOpen) navigationRef.navigate("SignIn");
}
