import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState } from "react";
import { COLORS_BY_SCHEME } from "../constants/theme";
import { useThemeScheme } from "../hooks/useColors";
import { KioskScreen } from "../screens/Kiosk";
import { useSessionStore } from "../state/session";
import { FakeCallHandler } from "./FakeCallHandler";
import { updateDialogDeferral } from "./fullScreenListeners";
import { accountScreens } from "./groups/account";
import { attendanceScreens } from "./groups/attendance";
import { billingScreens } from "./groups/billing";
import { communityScreens } from "./groups/community";
import { directorScreens } from "./groups/director";
import { directoryScreens } from "./groups/directory";
import { familyScreens } from "./groups/family";
import { inquiryScreens } from "./groups/inquiry";
import { inboxScreens } from "./groups/inbox";
import { memberScreens } from "./groups/members";
import { notificationScreens } from "./groups/notification";
import { rosterScreens } from "./groups/roster";
import { safetyScreens } from "./groups/safety";
import { InviteLinkHandler } from "./InviteLinkHandler";
import { MainTabs } from "./MainTabs";
import { navigationRef } from "./navigationRef";
import { PushHandler } from "./PushHandler";
import { Stack } from "./Stack";

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...COLORS_BY_SCHEME.light } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...COLORS_BY_SCHEME.dark } },
};

export function RootStack({ onReady }: { onReady: () => void }) {
  const theme = NAVIGATION_THEMES[useThemeScheme()];
  const kiosk = useSessionStore((state) => state.kiosk);
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleReady}
      onStateChange={updateDialogDeferral}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, orientation: kiosk ? "all" : "portrait_up" }}
      >
        {/* A kiosk has no other screen, so no link, push or back gesture can open one. */}
        {kiosk ? (
          <Stack.Screen name="Kiosk">{() => <KioskScreen kiosk={kiosk} />}</Stack.Screen>
        ) : (
          <>
            <Stack.Screen name="Tabs" getComponent={() => MainTabs} />
            {accountScreens}
            {attendanceScreens}
            {communityScreens}
            {directorScreens}
            {directoryScreens}
            {familyScreens}
            {inquiryScreens}
            {inboxScreens}
            {memberScreens}
            {notificationScreens}
            {rosterScreens}
            {billingScreens}
            {safetyScreens}
          </>
        )}
      </Stack.Navigator>
      {isReady && !kiosk && (
        <>
          <PushHandler />
          <FakeCallHandler />
          <InviteLinkHandler />
        </>
      )}
    </NavigationContainer>
  );
}
