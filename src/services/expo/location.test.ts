import * as Location from "expo-location";
import { Platform } from "react-native";
import { POSITION_TIMEOUT_MS } from "../location";
import { expoLocation } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: "high" },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 37.5, longitude: 127, accuracy: 12 } };
const APPROXIMATE_PERMISSION = Platform.select({
  ios: { granted: true, ios: { accuracy: "reduced" } },
  android: { granted: true, android: { accuracy: "coarse" } },
});

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

describe("expoLocation.getCurrentPosition", () => {
  it("returns the position with its accuracy", async () => {
    expect(await expoLocation.getCurrentPosition()).toEqual({
      status: "located",
      position: { lat: 37.5, lng: 127, accuracyM: 12, isMocked: false },
    });
  });

  it("requests high accuracy without a timeInterval", async () => {
    await expoLocation.getCurrentPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: "high" });
  });

  it("reports a mocked position", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ ...LOCATION, mocked: true });

    expect((await expoLocation.getCurrentPosition()).position.isMocked).toBe(true);
  });

  it("returns permissionDenied when the user rejects", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoLocation.getCurrentPosition()).toEqual({ status: "permissionDenied" });
  });

  it("returns approximatePermission although the permission is granted", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE_PERMISSION);

    expect(await expoLocation.getCurrentPosition()).toEqual({ status: "approximatePermission" });
  });

  it("accepts the approximate permission with allowsApproximate", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE_PERMISSION);

    const result = await expoLocation.getCurrentPosition({ allowsApproximate: true });

    expect(result.status).toBe("located");
  });

  it("returns servicesOff when location services are disabled", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await expoLocation.getCurrentPosition()).toEqual({ status: "servicesOff" });
  });

  it("returns timeout when the request never settles", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const result = expoLocation.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await result).toEqual({ status: "timeout" });
  });

  it("falls back to a recent position when the request fails", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("location unavailable"));
    Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

    expect((await expoLocation.getCurrentPosition()).status).toBe("located");
  });
});
