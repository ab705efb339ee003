import { act, screen } from "@testing-library/react-native";
import { readStorageText } from "../../../test/cachedQueries";
import { renderScreen } from "../../../test/renderScreen";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { endSession, expireSession, recordAccessVersion } from "../../state/session";
import { startAccessSync } from "../../sync/accessSync";
import { startAlarmSync } from "../../sync/alarmSync";
import { AlarmScreen } from ".";

const PHONE = "01012345678";

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function changeSession(change) {
  await act(async () => change());
  await advanceTime(10);
}

const raiseAccessVersion = () => changeSession(() => recordAccessVersion(1));

let stopCallbacks;

beforeEach(async () => {
  stopCallbacks = [startAccessSync(), startAlarmSync(testEnvironment.services.location)];
  signInAs("student");
  testEnvironment.api.account.profile.guardians = [{ id: "1", displayName: "Mom", phone: PHONE }];
  await renderScreen(AlarmScreen);
  await advanceTime(10);
});

afterEach(() => {
  for (const stopSync of stopCallbacks) stopSync();
});

describe("a higher Access-Version", () => {
  it("keeps the call button when the profile request fails", async () => {
    refuseOperation("getProfile", 503, "serviceUnavailable");

    await raiseAccessVersion();

    expect(screen.getByRole("button", { name: "Call Mom" })).toBeOnTheScreen();
  });

  it("keeps the stored number when the profile request fails", async () => {
    refuseOperation("getProfile", 503, "serviceUnavailable");

    await raiseAccessVersion();

    expect(await readStorageText()).toContain(PHONE);
  });

  it("erases the number of a removed guardian", async () => {
    testEnvironment.api.account.profile.guardians = [];

    await raiseAccessVersion();

    expect(await readStorageText()).not.toContain(PHONE);
  });

  it("keeps retrying a pending alert", async () => {
    refuseOperation("sendAlarmAlert", 503, "serviceUnavailable");
    await advanceTime(5000);
    await raiseAccessVersion();
    const attemptCount = listRequests("sendAlarmAlert").length;

    await advanceTime(3000);

    expect(listRequests("sendAlarmAlert")).toHaveLength(attemptCount + 1);
  });
});

it.each([
  ["a revoked session", expireSession],
  ["a sign-out", endSession],
])("erases the stored number after %s", async (_title, endAccess) => {
  refuseOperation("getProfile", 401, "unauthenticated");

  await changeSession(endAccess);

  expect(await readStorageText()).not.toContain(PHONE);
});
