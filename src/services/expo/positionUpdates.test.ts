import { isRunningInExpoGo } from "expo";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { positionUpdates } from "./positionUpdates";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: "high" },
  getCurrentPositionAsync: async () => ({ coords: { latitude: 37.5, longitude: 127 } }),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTICE = { title: "Sharing", body: "Guardians see your location" };
const [taskName, runTask] = defineTask.mock.lastCall;
const listener = jest.fn();
positionUpdates.subscribeToUpdates(listener);

function createLocation(latitude, timestamp = Date.now()) {
  return { coords: { latitude, longitude: 127 }, timestamp };
}

function deliverLocations(...locations) {
  return runTask({ data: { locations }, error: null });
}

afterEach(async () => {
  await positionUpdates.stopUpdates();
});

describe("positionUpdates in a native build", () => {
  beforeEach(() => isRunningInExpoGo.mockReturnValue(false));

  it("requests updates that continue while the phone is stationary and locked", async () => {
    await positionUpdates.startUpdates(NOTICE);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        timeInterval: 60_000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: NOTICE.title, notificationBody: NOTICE.body },
      }),
    );
  });

  it("reports the newest position of a batch", async () => {
    await positionUpdates.startUpdates(NOTICE);

    await deliverLocations(createLocation(37.1), createLocation(37.2));

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ lat: 37.2 })]]);
  });

  it.each([
    { elapsedMs: 10_000, expectedCount: 1 },
    { elapsedMs: 59_000, expectedCount: 2 },
  ])(
    "reports $expectedCount of two positions $elapsedMs ms apart",
    async ({ elapsedMs, expectedCount }) => {
      await positionUpdates.startUpdates(NOTICE);

      await deliverLocations(createLocation(37.1));
      jest.advanceTimersByTime(elapsedMs);
      await deliverLocations(createLocation(37.2));

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("discards a fix with an old timestamp only on iOS", async () => {
    await positionUpdates.startUpdates(NOTICE);

    await deliverLocations(createLocation(37.1, Date.now() - 3600_000));

    expect(listener).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });

  it("falls back to foreground mode when the task cannot start", async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error("app is in the background"));

    expect(await positionUpdates.startUpdates(NOTICE)).toBe("foreground");
  });

  it("remains stopped when stopUpdates is called during a start", async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error("app is in the background"));

    await Promise.all([positionUpdates.startUpdates(NOTICE), positionUpdates.stopUpdates()]);
    listener.mockClear();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(listener).not.toHaveBeenCalled();
  });

  it("stops a task that an earlier process started", async () => {
    await positionUpdates.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });
});

describe("positionUpdates in Expo Go", () => {
  beforeEach(() => isRunningInExpoGo.mockReturnValue(true));

  it("returns foreground mode", async () => {
    expect(await positionUpdates.startUpdates(NOTICE)).toBe("foreground");
  });

  it("reports at once and then every 60 s", async () => {
    await positionUpdates.startUpdates(NOTICE);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  it("drops a position that arrives after stopUpdates", async () => {
    void positionUpdates.startUpdates(NOTICE);
    await positionUpdates.stopUpdates();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(listener).not.toHaveBeenCalled();
  });
});
