// Generates the native projects in a temporary directory and checks what they ask of the user.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const EXPECTED_PURPOSE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
];
const EXPECTED_BACKGROUND_MODES = ["audio", "location"];
const EXPECTED_LOCALES = [
  { language: "ko", appName: "학원길", purposePattern: /[가-힣]{2}/ },
  { language: "en", appName: "Hakwongil", purposePattern: /^[ -~]+$/ },
];
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED", // expo-task-manager schedules persisted jobs.
  "VIBRATE",
].map((name) => `android.permission.${name}`);

function readText(filePath: string): string {
  return readFileSync(filePath, "utf8");
}

/** Returns the distinct values of the first capture group, sorted. */
function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1] ?? ""))].sort();
}

function generateProjects(projectDirectory: string): void {
  for (const name of ["package.json", "app.config.ts", "assets/images"]) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "inherit",
  });
}

function checkIosProject(appDirectory: string): void {
  const infoPlist = readText(`${appDirectory}/Info.plist`);
  assert.deepEqual(findMatches(infoPlist, /<key>(\w+UsageDescription)</g), EXPECTED_PURPOSE_KEYS);
  const [modes = ""] = findMatches(infoPlist, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(findMatches(modes, /<string>(.+?)</g), EXPECTED_BACKGROUND_MODES);

  for (const { language, appName, purposePattern } of EXPECTED_LOCALES) {
    const strings = readText(`${appDirectory}/Supporting/${language}.lproj/InfoPlist.strings`);
    const getValue = (key: string) => new RegExp(`${key}"? = "(.*)";`).exec(strings)?.[1] ?? "";
    assert.equal(getValue("CFBundleDisplayName"), appName);
    for (const key of EXPECTED_PURPOSE_KEYS) {
      assert.match(getValue(key), purposePattern, `${key} has no text in language ${language}`);
    }
  }
}

function checkSceneLifeCycle(appDirectory: string): void {
  assert.match(readText(`${appDirectory}/Info.plist`), /UISceneDelegateClassName/);
  assert.doesNotMatch(readText(`${appDirectory}/AppDelegate.swift`), /UIWindow\(frame:/);
}

function checkPrivacyManifest(appDirectory: string): void {
  const appManifest = readText(`${appDirectory}/PrivacyInfo.xcprivacy`);
  const libraryManifests = [
    ...listPackageDirectories("node_modules").map((directory) => `${directory}/ios`),
    "node_modules/react-native/React/Resources",
    "node_modules/react-native/ReactCommon/react/timing",
  ]
    .map((directory) => `${directory}/PrivacyInfo.xcprivacy`)
    .filter(existsSync)
    .map(readText);
  for (const value of findMatches(libraryManifests.join(""), /<string>(.+?)</g)) {
    assert(
      appManifest.includes(value),
      `ios.privacyManifests lacks ${value}, which a library uses`,
    );
  }
  assert.match(appManifest, /NSPrivacyCollectedDataTypePreciseLocation/);
}

function checkAndroidProject(mainDirectory: string): void {
  const appManifest = readText(`${mainDirectory}/AndroidManifest.xml`);
  // Gradle merges each library's manifest into the app's.
  const libraryManifests = listPackageDirectories("node_modules")
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readText);
  const declaredPermissions = findMatches(
    [appManifest, ...libraryManifests].join(""),
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  const blockedPermissions = findMatches(
    appManifest,
    /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  assert.deepEqual(
    declaredPermissions.filter((permission) => !blockedPermissions.includes(permission)),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert(appManifest.includes('android:allowBackup="false"'), "android:allowBackup must be false");
  // react-native-screens does not support the predictive back gesture.
  assert.match(appManifest, /android:enableOnBackInvokedCallback="false"/);

  for (const { language, appName } of EXPECTED_LOCALES) {
    const strings = readText(`${mainDirectory}/res/values-b+${language}/strings.xml`);
    assert(strings.includes(appName), `app_name must be ${appName} in language ${language}`);
  }
}

function listPackageDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory).flatMap((name) => {
    const directory = `${parentDirectory}/${name}`;
    return name.startsWith("@") ? listPackageDirectories(directory) : [directory];
  });
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "hakwongil-prebuild-"));
try {
  generateProjects(temporaryDirectory);
  checkIosProject(`${temporaryDirectory}/ios/Hakwongil`);
  checkSceneLifeCycle(`${temporaryDirectory}/ios/Hakwongil`);
  checkPrivacyManifest(`${temporaryDirectory}/ios/Hakwongil`);
  checkAndroidProject(`${temporaryDirectory}/android/app/src/main`);
  // The screens and react-native-keyboard-controller add the system bars' insets themselves.
  assert.match(
    readText(`${temporaryDirectory}/android/gradle.properties`),
    /^edgeToEdgeEnabled=true/m,
  );
  console.log("The iOS and Android projects hold the expected permissions, text and settings.");
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
