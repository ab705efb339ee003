import { configure, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { registerRootComponent, reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createApp } from "../App";
import * as apiClient from "../src/api/client";
import * as overlayHost from "../src/components/overlays/OverlayHost";
import * as persistedStores from "../src/state/createPersistedStore";
import { testEnvironment } from "./testEnvironment";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
// These packages read native modules at import that jest-expo does not mock.
jest.mock("expo-notifications", () => jest.requireActual("./expoMocks/notifications"));
jest.mock("expo-audio", () => ({}));
jest.mock("react-native-webview", () => ({ WebView: () => null }));

// Keeps the client connected to the fake API.
const { configureApiClient } = apiClient;
jest
  .spyOn(apiClient, "configureApiClient")
  .mockImplementation(() =>
    configureApiClient({ baseURL: "", adapter: testEnvironment.api.adapter }),
  );

configure({ asyncUtilTimeout: 10_000 });

async function renderApp() {
  const App = createApp(testEnvironment.services, { baseURL: "" });
  await renderAsync(<App />);
}

function renderFailedStart() {
  jest
    .spyOn(persistedStores, "restorePersistedStores")
    .mockRejectedValueOnce(new Error("storage is unavailable"));
  return renderApp();
}

describe("the production entry", () => {
  it("renders the tabs with the Expo services", async () => {
    process.env.EXPO_PUBLIC_API_URL = "https://api.invalid";
    jest.requireActual("../index");
    const [App] = registerRootComponent.mock.lastCall;

    await renderAsync(<App />);

    expect(await screen.findByRole("tab", { name: "Search" })).toBeOnTheScreen();
  });
});

describe("an unreadable token storage", () => {
  beforeEach(() => {
    testEnvironment.services.tokenStorage.read.mockRejectedValue(new Error("decryption failed"));
  });

  it("starts the app for a guest", async () => {
    await renderApp();

    expect(await screen.findByRole("tab", { name: "Search" })).toBeOnTheScreen();
  });

  it("keeps its value for the next launch", async () => {
    await renderApp();
    await screen.findByRole("tab", { name: "Search" });

    expect(testEnvironment.services.tokenStorage.clear).not.toHaveBeenCalled();
  });
});

describe("the recovery screen", () => {
  // React logs each error that a boundary catches.
  beforeAll(() => jest.spyOn(console, "error").mockImplementation());

  it("replaces the splash screen after a failed start", async () => {
    await renderFailedStart();

    expect(await screen.findByText("The app ran into a problem")).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it("reloads the app on Restart", async () => {
    await renderFailedStart();

    fireEvent.press(await screen.findByRole("button", { name: "Restart" }));

    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  });

  it("appears after a render error", async () => {
    const componentSpy = jest.spyOn(overlayHost, "OverlayHost").mockImplementation(() => {
      throw new Error("render failed");
    });

    await renderApp();

    expect(await screen.findByText("The app ran into a problem")).toBeOnTheScreen();
    componentSpy.mockRestore();
  });
});
