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
  // App Store Connect requires these two because expo-location and expo-audio link their APIs.
  NSMotionUsageDescription:
    "The location feature includes motion detection. Hakwongil does not read or store your motion activity.",
  NSMicrophoneUsageDescription:
    "The feature that plays the alarm includes microphone support. Hakwongil does not record audio.",
};

const KOREAN_TEXT: typeof ENGLISH_TEXT = {
  CFBundleDisplayName: "학원길",
  NSCameraUsageDescription: "학원 입구의 QR 코드를 찍어 등하원을 기록할 때 카메라를 사용해요.",
  NSLocationWhenInUseUsageDescription:
    "주변 학원 찾기, 학원 입구 설정, 등하원 확인에 위치를 사용해요. 위치 공유를 켠 동안에만 보호자가 위치를 볼 수 있어요.",
  NSMotionUsageDescription:
    "위치 기능에 동작 감지가 포함되어 있어요. 학원길은 동작 정보를 읽거나 저장하지 않아요.",
  NSMicrophoneUsageDescription:
    "경보음을 재생하는 기능에 마이크 지원이 포함되어 있어요. 학원길은 소리를 녹음하지 않아요.",
};

/** Apple does not read the privacy manifests of static libraries reliably, so the app repeats them. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ["85F4.1", "E174.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

/** What the privacy policy lists, in Apple's terms. docs/release-checklist.md explains each. */
const COLLECTED_DATA_TYPES = [
  "CoarseLocation",
  "CustomerSupport",
  "DeviceID",
  "EmailAddress",
  "Health",
  "Name",
  "OtherDataTypes",
  "OtherFinancialInfo",
  "OtherUserContent",
  "PaymentInfo",
  "PhoneNumber",
  "PhysicalAddress",
  "PreciseLocation",
  "UserID",
];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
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

/** Opens the server's /invite URL in the app. Both systems verify only https hosts. */
function createInviteLinkConfig(apiUrl: string): Pick<ExpoConfig, "ios" | "android"> {
  if (!apiUrl.startsWith("https://")) return {};
  const { hostname: host, pathname: path } = new URL(`${apiUrl.replace(/\/$/, "")}/invite`);
  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: { scheme: "https", host, path },
  };
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: { intentFilters: [intentFilter] },
  };
}

/** @param rootDirectory The repository root, relative to the Expo project that reads the config. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const imageDirectory = `${rootDirectory}/assets/images`;
  const notificationIcon = `${imageDirectory}/notification-icon.png`;
  const inviteLinkConfig = createInviteLinkConfig(String(process.env.EXPO_PUBLIC_API_URL));
  const microphoneOptions = {
    microphonePermission: ENGLISH_TEXT.NSMicrophoneUsageDescription,
    recordAudioAndroid: false,
  };
  return withoutBackgroundFetch({
    name: ENGLISH_TEXT.CFBundleDisplayName,
    slug: "hakwongil",
    scheme: "hakwongil",
    version: "1.3.0",
    platforms: ["ios", "android"],
    // Only the kiosk rotates. The app's stack locks every other screen to portrait.
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: `${imageDirectory}/icon.png`,
    locales: { ko: createLocale(KOREAN_TEXT), en: createLocale(ENGLISH_TEXT) },
    ios: {
      ...inviteLinkConfig.ios,
      bundleIdentifier: "kr.hakwongil.app",
      supportsTablet: true,
      // iPadOS ignores a screen's orientation in an app that supports Split View.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      ...inviteLinkConfig.android,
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
      ["expo-audio", { ...microphoneOptions, enableBackgroundPlayback: true }],
      // Without the scene life cycle, an Xcode 27 build crashes at launch on iOS 27.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-camera",
        { ...microphoneOptions, cameraPermission: ENGLISH_TEXT.NSCameraUsageDescription },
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
          motionUsagePermission: ENGLISH_TEXT.NSMotionUsageDescription,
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
