import { NavigationContainer, type NavigationAction } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { configure, renderAsync } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { setUpTests as setUpReanimatedTests } from "react-native-reanimated";
import { queryClient } from "../src/cache/queryClient";
import { OverlayHost } from "../src/components/overlays/OverlayHost";
import { DeviceServicesContext } from "../src/services/DeviceServices";
import { testEnvironment } from "./testEnvironment";

setUpReanimatedTests();
configure({ asyncUtilTimeout: 10_000 });

const Stack = createNativeStackNavigator();

/** Renders one screen in English. `navigationActions` collects its attempts to leave the screen. */
export async function renderScreen(Screen: ComponentType, params?: object) {
  const navigationActions: NavigationAction[] = [];
  await renderAsync(
    <DeviceServicesContext value={testEnvironment.services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
        <OverlayHost />
      </QueryClientProvider>
    </DeviceServicesContext>,
  );
  return { navigationActions };
}
