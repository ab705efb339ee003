import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { COLORS_BY_SCHEME } from "../constants/theme";
import { useThemeScheme } from "../hooks/useColors";
import { MainTabs } from "./MainTabs";
import { navigationRef } from "./navigationRef";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...COLORS_BY_SCHEME.light } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...COLORS_BY_SCHEME.dark } },
};

export function RootStack({ onReady }: { onReady: () => void }) {
  const theme = NAVIGATION_THEMES[useThemeScheme()];
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
