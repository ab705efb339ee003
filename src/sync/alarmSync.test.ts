import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../test/testEnvironment";
import { declareSafe, endAlarm, raiseAlert, startCountdown, useAlarmStore } from "../state/alarm";
import { restorePersistedStores } from "../state/createPersistedStore";
import { startAlarmSync } from "./alarmSync";

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listOperations = () => testEnvironment.api.requests.map(({ operationId }) => operationId);
const listBodies = (operationId) => listRequests(operationId).map(({ body }) => body);

let stopSync;

async function soundAlarm({ isOnline = true } = {}) {
  onlineManager.setOnline(isOnline);
  startCountdown();
  raiseAlert();
  await flushPromises();
}

async function restoreConnection() {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(3000);
}

async function restartApp() {
  stopSync();
  const storedAlarm = await AsyncStorage.getItem("alarm");
  useAlarmStore.setState(useAlarmStore.getInitialState());
  await AsyncStorage.setItem("alarm", storedAlarm);
  await restorePersistedStores();
  stopSync = startAlarmSync(testEnvironment.services.location);
  await restoreConnection();
}

beforeEach(() => {
  signInAs("student");
  stopSync = startAlarmSync(testEnvironment.services.location);
});

afterEach(() => {
  stopSync();
});

describe("a failed alert", () => {
  it("is repeated with the same idempotency key", async () => {
    refuseOperation("sendAlarmAlert", 500, "internalError");
    await soundAlarm();

    await jest.advanceTimersByTimeAsync(3000);

    const { id } = useAlarmStore.getState().alert;
    const keys = listRequests("sendAlarmAlert").map(({ headers }) => headers["Idempotency-Key"]);
    expect(keys).toEqual([id, id]);
  });

  it("is repeated without a timer when the phone reconnects", async () => {
    await soundAlarm({ isOnline: false });

    onlineManager.setOnline(true);
    await flushPromises();

    expect(listOperations()).toEqual(["sendAlarmAlert"]);
  });

  it("is repeated without a timer when a position arrives", async () => {
    refuseOperation("sendAlarmAlert", 500, "internalError");
    await soundAlarm();

    await testEnvironment.services.location.subscribeToUpdates.mock.lastCall[0]();

    expect(listRequests("sendAlarmAlert")).toHaveLength(2);
  });

  it("is sent before its stop after the alarm has ended", async () => {
    await soundAlarm({ isOnline: false });
    endAlarm();

    await restoreConnection();

    expect(listOperations()).toEqual(["sendAlarmAlert", "stopAlarm"]);
  });

  it("is sent after a restart", async () => {
    await soundAlarm({ isOnline: false });

    await restartApp();

    expect(listRequests("sendAlarmAlert")).toHaveLength(1);
  });

  it("survives a later alarm that is cancelled", async () => {
    await soundAlarm({ isOnline: false });
    endAlarm();

    startCountdown();
    endAlarm();
    await restoreConnection();

    expect(listRequests("sendAlarmAlert")).toHaveLength(1);
  });

  it("reports how long ago the alarm started", async () => {
    await soundAlarm({ isOnline: false });
    await jest.advanceTimersByTimeAsync(100_000);

    await restoreConnection();

    expect(listBodies("sendAlarmAlert")).toMatchObject([{ elapsedSeconds: 100 }]);
  });

  it("requests no share after the student's safety confirmation", async () => {
    await soundAlarm({ isOnline: false });
    endAlarm();
    declareSafe();
    await flushPromises();

    await restoreConnection();

    expect(listBodies("sendAlarmAlert")).toMatchObject([{ hasLocationAccess: false }]);
  });

  it("is not sent for another account", async () => {
    await soundAlarm({ isOnline: false });
    signInAs("student");

    await restoreConnection();

    expect(listOperations()).toEqual([]);
  });

  it("is not repeated after a rejection", async () => {
    refuseOperation("sendAlarmAlert", 403, "forbidden");
    await soundAlarm();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(listRequests("sendAlarmAlert")).toHaveLength(1);
  });
});

it("sends the alert of a countdown that a terminated app left running", async () => {
  startCountdown();

  await restartApp();

  expect(listOperations()).toEqual(["sendAlarmAlert", "stopAlarm"]);
});

it("sends isSafe that is declared while the stop request is in flight", async () => {
  await soundAlarm();

  endAlarm();
  declareSafe();
  await flushPromises();

  expect(listBodies("stopAlarm")).toMatchObject([{ isSafe: false }, { isSafe: true }]);
});
