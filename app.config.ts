import type { ExpoConfig } from "expo/config";
import { withInfoPlist } from "expo/config-plugins";

const PRIMARY_COLOR = "#5d8bf4";

// English is also the fallback for every other system language, as in the app.
const ENGLISH_TEXT = {
  CFBundleDisplayName: "Hakwongil",
  NSCameraUsageDescription:
    "The camera scans the QR code at the academy entrance to record attendance.",
  NSLocationWhenInUseUsageDescription:
    "Your location finds nearby academies, sets an academy entrance and confirms attendance. Your guardians see it only while you share it.",
};

const KOREAN_TEXT: typeof ENGLISH_TEXT = {
  CFBundleDisplayName: "학원길",
  NSCameraUsageDescription: "학원 입구의 QR 코드를 찍어 등하원을 기록할 때 카메라를 사용해요.",
  NSLocationWhenInUseUsageDescription:
    "주변 학원 찾기, 학원 입구 설정, 등하원 확인에 위치를 사용해요. 위치 공유를 켠 동안에만 보호자가 위치를 볼 수 있어요.",
};

function createLocale(text: typeof ENGLISH_TEXT) {
  return { ios: text, android: { app_name: text.CFBundleDisplayName } };
}

/** expo-task-manager always adds the `fetch` background mode, which a location task does not use. */
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    const modes: unknown = plistConfig.modResults.UIBackgroundModes;
    if (Array.isArray(modes)) {
      plistConfig.modResults.UIBackgroundModes = modes
        .map(String)
        .filter((mode) => mode !== "fetch");
    }
    return plistConfig;
  });
}

/** @param rootDirectory The repository root, relative to the Expo project that reads the config. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const imageDirectory = `${rootDirectory}/assets/images`;
  const notificationIcon = `${imageDirectory}/notification-icon.png`;
  const withoutMicrophone = { microphonePermission: false, recordAudioAndroid: false };
  return withoutBackgroundFetch({
    name: ENGLISH_TEXT.CFBundleDisplayName,
    slug: "hakwongil",
    scheme: "hakwongil",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${imageDirectory}/icon.png`,
    locales: { ko: createLocale(KOREAN_TEXT), en: createLocale(ENGLISH_TEXT) },
    ios: { bundleIdentifier: "kr.hakwongil.app", config: { usesNonExemptEncryption: false } },
    android: {
      package: "kr.hakwongil.app",
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // AsyncStorage caches children's records.
      allowBackup: false,
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/monochrome-icon.png`,
        backgroundColor: PRIMARY_COLOR,
      },
    },
    plugins: [
      ["expo-audio", { ...withoutMicrophone, enableBackgroundPlayback: true }],
      [
        "expo-camera",
        { ...withoutMicrophone, cameraPermission: ENGLISH_TEXT.NSCameraUsageDescription },
      ],
      "expo-font",
      ["expo-localization", { supportedLocales: ["ko", "en"] }],
      [
        "expo-location",
        {
          // Sharing starts while the app is visible, so it needs no "always" permission.
          locationWhenInUsePermission: ENGLISH_TEXT.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: notificationIcon,
        },
      ],
      [
        "expo-notifications",
        { icon: notificationIcon, color: PRIMARY_COLOR, defaultChannel: "general-v2" },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${imageDirectory}/splash.png`,
          // Android crops the image to a circle of 192 dp.
          imageWidth: 150,
          backgroundColor: "#f8f5f2",
          dark: { image: `${imageDirectory}/splash-dark.png`, backgroundColor: "#0f1117" },
        },
      ],
    ],
  });
}

export default createAppConfig(".");
