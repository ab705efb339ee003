import { renderAsync } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import { ThemeSurface } from "../src/components/layout/ThemeSurface";
import { updatePreferences } from "../src/state/preferences";

it.each([
  { theme: "dark", expectedStyle: "light" },
  { theme: "light", expectedStyle: "dark" },
])(
  "sets $expectedStyle navigation buttons in the $theme theme",
  async ({ theme, expectedStyle }) => {
    updatePreferences({ theme });

    await renderAsync(<ThemeSurface>{null}</ThemeSurface>);

    expect(NavigationBar.mock.lastCall[0]).toEqual({ style: expectedStyle });
  },
);
