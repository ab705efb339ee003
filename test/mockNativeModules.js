jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ isLoaded: () => true, loadAsync: async () => undefined }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

// FlashList renders no item until it has measured its viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));
// Metro writes this module, so it may not exist when the tests run.
jest.mock(
  "../assets/map/generated",
  () => ({ mapPageHtml: "<html></html>", tileArchiveAssetId: null }),
  { virtual: true },
);

jest.mock("expo-navigation-bar", () => ({ NavigationBar: jest.fn(() => null) }));
