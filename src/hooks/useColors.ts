import { useColorScheme } from "react-native";
import { COLORS_BY_SCHEME, type Colors } from "../constants/theme";
import { usePreferencesStore } from "../state/preferences";

export function useThemeScheme(): "light" | "dark" {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return preference === "system" ? systemScheme : preference;
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useThemeScheme()];
}
