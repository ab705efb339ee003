import { act, renderAsync, screen } from "@testing-library/react-native";
import { createApp } from "../App";
import { navigationRef } from "../src/navigation/navigationRef";
import { showDialog } from "../src/state/dialog";
import { pressButton } from "./pressButton";
import { testEnvironment } from "./testEnvironment";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const openScreen = (name) => act(async () => navigationRef.navigate(name, { callerName: "Mom" }));
const openDialog = () => act(async () => void showDialog({ title: "Sent", confirmLabel: "OK" }));

beforeEach(async () => {
  const { services, api } = testEnvironment;
  services.tokenStorage.read.mockResolvedValue(null);
  const App = createApp(services, { baseURL: "", adapter: api.adapter });
  await renderAsync(<App />);
  await screen.findByRole("tab", { name: "Search" }, { timeout: 10_000 });
});

describe.each(["Alarm", "IncomingCall"])("the %s screen", (screenName) => {
  it("closes an open dialog", async () => {
    await openDialog();

    await openScreen(screenName);

    expect(screen.queryByText("Sent")).toBeNull();
  });

  it("hides a dialog that opens later", async () => {
    await openScreen(screenName);

    await openDialog();

    expect(screen.queryByText("Sent")).toBeNull();
  });
});

it("shows a deferred dialog after the call", async () => {
  await openScreen("IncomingCall");
  await openDialog();

  await pressButton("Decline");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});
