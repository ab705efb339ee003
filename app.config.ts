import type { ExpoConfig } from "expo/config";

/** @param rootDirectory The repository root, relative to the Expo project that reads the config. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const imageDirectory = `${rootDirectory}/assets/images`;
  return {
    name: "학원길",
    slug: "hakwongil",
    scheme: "hakwongil",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${imageDirectory}/icon.png`,
    ios: { bundleIdentifier: "kr.hakwongil.app" },
    android: {
      package: "kr.hakwongil.app",
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: "#5d8bf4",
      },
    },
    plugins: [
      "expo-font",
      ["expo-localization", { supportedLocales: ["ko", "en"] }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${imageDirectory}/splash.png`,
          imageWidth: 200,
          backgroundColor: "#f8f5f2",
          dark: { backgroundColor: "#0f1117" },
        },
      ],
    ],
  };
}

export default createAppConfig(".");
