import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { listRequests, signInAs } from "../../test/testEnvironment";
import { startDeviceNameSync } from "./deviceNameSync";

let stopDeviceNameSync;
beforeEach(() => {
  stopDeviceNameSync = startDeviceNameSync("Galaxy S25");
});
afterEach(() => stopDeviceNameSync());

it("sends deviceName after a sign-in", async () => {
  signInAs("parent");

  await waitFor(() =>
    expect(listRequests("setDeviceName")).toMatchObject([{ body: { deviceName: "Galaxy S25" } }]),
  );
});

it("sends deviceName after an offline launch reconnects", async () => {
  onlineManager.setOnline(false);
  signInAs("parent");

  onlineManager.setOnline(true);

  await waitFor(() => expect(listRequests("setDeviceName")).toHaveLength(1));
});
