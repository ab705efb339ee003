import { StyleSheet } from "react-native";
import { COLORS_BY_SCHEME, type Colors } from "../constants/theme";
import { useThemeScheme } from "./useColors";

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(createStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useThemeScheme()];
  };
}
