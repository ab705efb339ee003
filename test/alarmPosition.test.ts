import { defineTask } from "expo-task-manager";
import { expoLocation } from "../src/services/expo/location";
import { endAlarm, raiseAlert, startCountdown } from "../src/state/alarm";
import { storeConsent, usePositionUpdateStore } from "../src/state/locationShare";
import { startAlarmSync } from "../src/sync/alarmSync";
import { startLocationShareSync, subscribeToPositions } from "../src/sync/locationShareSync";
import { locationDevice, resetLocationDevice } from "./expoMocks/location";
import { listRequests, refuseOperation, signInAs, testEnvironment } from "./testEnvironment";

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => jest.requireActual("./expoMocks/location"));

const [, runTask] = defineTask.mock.lastCall;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listSentLatitudes = () => listRequests("updateSharedPosition").map(({ body }) => body.lat);

let stopCallbacks;

async function deliverFix(latitude) {
  if (!locationDevice.isTaskRunning) return;
  const location = { coords: { latitude, longitude: 127, accuracy: 10 }, timestamp: Date.now() };
  await runTask({ data: { locations: [location] }, error: null });
}

async function startAlarm({ hasConsent = true } = {}) {
  storeConsent(hasConsent);
  startCountdown();
  await flushPromises();
}

async function lockPhone() {
  locationDevice.isAppVisible = false;
  raiseAlert();
  await flushPromises();
}

beforeEach(async () => {
  resetLocationDevice();
  signInAs("student");
  testEnvironment.api.safety.status.activeShare = testEnvironment.api.safety.share;
  stopCallbacks = [
    subscribeToPositions(expoLocation, Promise.resolve()),
    startLocationShareSync(expoLocation),
    startAlarmSync(expoLocation),
  ];
  await flushPromises();
});

afterEach(() => {
  for (const stopSync of stopCallbacks) stopSync();
});

describe("a phone that is locked during the countdown", () => {
  it("sends a position that arrives afterwards", async () => {
    await startAlarm();
    await lockPhone();

    await deliverFix(37.1);

    expect(listSentLatitudes()).toEqual([37.1]);
  });

  it("sends the position that arrived during the countdown", async () => {
    await startAlarm();
    await deliverFix(37.1);

    await lockPhone();

    expect(listSentLatitudes()).toEqual([37.1]);
  });

  it("remains in background mode", async () => {
    await startAlarm();

    await lockPhone();

    expect(usePositionUpdateStore.getState().mode).toBe("background");
  });

  it("discards a held position that is older than a minute", async () => {
    const { sendAlarmAlert } = testEnvironment.api.handlers;
    refuseOperation("sendAlarmAlert", 503, "serviceUnavailable");
    await startAlarm();
    await deliverFix(37.1);
    await lockPhone();
    await jest.advanceTimersByTimeAsync(60_000);

    testEnvironment.api.handlers.sendAlarmAlert = sendAlarmAlert;
    await jest.advanceTimersByTimeAsync(3000);

    expect(listSentLatitudes()).toEqual([]);
  });
});

describe("an alarm's position updates", () => {
  it("do not start without consent", async () => {
    await startAlarm({ hasConsent: false });

    expect(locationDevice.isTaskRunning).toBe(false);
  });

  it("stop when the countdown is cancelled", async () => {
    await startAlarm();

    endAlarm();
    await flushPromises();

    expect(locationDevice.isTaskRunning).toBe(false);
  });

  it("stop when the server returns no share", async () => {
    testEnvironment.api.safety.status.activeShare = null;
    await startAlarm();

    await lockPhone();

    expect(locationDevice.isTaskRunning).toBe(false);
  });

  it("pause the share when the permission is revoked", async () => {
    await startAlarm();
    await lockPhone();

    locationDevice.isGranted = false;
    await jest.advanceTimersByTimeAsync(15_000);

    expect(listRequests("pauseLocationShare")).toHaveLength(1);
  });
});
