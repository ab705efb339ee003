import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { Suspense, use, type ComponentType } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { configureApiClient, type ApiConnection } from "./src/api/client";
import { queryClient } from "./src/cache/queryClient";
import { ErrorBoundary } from "./src/components/layout/ErrorBoundary";
import { ThemeSurface } from "./src/components/layout/ThemeSurface";
import { OverlayHost } from "./src/components/overlays/OverlayHost";
import { initializeApp } from "./src/initializeApp";
import { RootStack } from "./src/navigation/RootStack";
import { RecoveryScreen } from "./src/screens/Recovery";
import { DeviceServicesContext, type DeviceServices } from "./src/services/DeviceServices";

/** Returns the root component. The splash screen stays until fonts and stored state are loaded. */
export function createApp(services: DeviceServices, apiConnection: ApiConnection): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  configureApiClient(apiConnection);
  const initialization = initializeApp(services);

  function InitializedApp() {
    use(initialization);
    return (
      <ThemeSurface>
        <RootStack onReady={SplashScreen.hide} />
        <OverlayHost />
      </ThemeSurface>
    );
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <DeviceServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary fallback={<RecoveryScreen />} onError={SplashScreen.hide}>
                  <Suspense>
                    <InitializedApp />
                  </Suspense>
                </ErrorBoundary>
              </QueryClientProvider>
            </DeviceServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
