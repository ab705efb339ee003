import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { renderScreen } from "../../../test/renderScreen";
import {
  holdResponses,
  listRequests,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { useFakeCallStore } from "../../state/fakeCall";
import { expireSession } from "../../state/session";
import { startAlarmSync } from "../../sync/alarmSync";
import { AlarmScreen } from ".";

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listAlerts = () => listRequests("sendAlarmAlert");

async function renderAlarm(role = "student") {
  signInAs(role);
  testEnvironment.api.account.profile.guardians = [
    { id: "1", displayName: "Mom", phone: "01012345678" },
  ];
  await renderScreen(AlarmScreen);
  await advanceTime(10);
}

let stopAlarmSync;

beforeEach(() => {
  stopAlarmSync = startAlarmSync(testEnvironment.services.location);
});

afterEach(() => {
  stopAlarmSync();
});

it("sends no alert during the first five seconds", async () => {
  await renderAlarm();

  await advanceTime(4900);

  expect(listAlerts()).toEqual([]);
});

it("sends no alert when it closes within five seconds", async () => {
  await renderAlarm();

  await screen.unmountAsync();
  await advanceTime(6000);

  expect(listAlerts()).toEqual([]);
});

it("sends no alert for a parent", async () => {
  await renderAlarm("parent");

  await advanceTime(6000);

  expect(listAlerts()).toEqual([]);
});

it("sends the alert at once when the phone is locked", async () => {
  await renderAlarm();

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
  });
  await advanceTime(10);

  expect(listAlerts()).toHaveLength(1);
});

it("starts position updates when the alert starts a share", async () => {
  testEnvironment.api.safety.status.activeShare = testEnvironment.api.safety.share;
  await renderAlarm();

  await advanceTime(5100);

  expect(testEnvironment.services.location.startUpdates).toHaveBeenCalled();
});

it.each([
  { receipt: { isPushAccepted: false }, expected: /^Not on their phones yet/ },
  { receipt: { isPushAccepted: true }, expected: /^Sent to your guardians/ },
  { receipt: { openerName: "Mom" }, expected: /^Mom opened your alert/ },
])("shows $expected for the receipt $receipt", async ({ receipt, expected }) => {
  Object.assign(testEnvironment.api.safety.receipt, receipt);
  await renderAlarm();

  await advanceTime(5100);
  await advanceTime(10);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("shows that an offline alert is not sent", async () => {
  await renderAlarm();
  await act(async () => onlineManager.setOnline(false));

  await advanceTime(5100);

  expect(screen.getByText(/^Guardians not alerted yet/)).toBeOnTheScreen();
});

it("reports that it keeps trying when it is stopped during a stalled request", async () => {
  await renderAlarm();
  holdResponses();
  await advanceTime(5100);

  await fireEventAsync(screen.getByText("Press and hold to stop"), "longPress");

  expect(await screen.findByText(/We'll keep trying/)).toBeOnTheScreen();
});

it("reports that the siren is interrupted", async () => {
  await renderAlarm();
  const [, , onInterruption] = testEnvironment.services.audio.startLoop.mock.lastCall;

  await act(async () => onInterruption(true));

  expect(screen.getByText(/paused the siren/)).toBeOnTheScreen();
});

it("does not count down to an alert that an expired session cannot send", async () => {
  await renderAlarm();

  await act(async () => expireSession());

  expect(screen.getByText("Guardians not alerted. Call them.")).toBeOnTheScreen();
});

it("pauses the siren for a call to a guardian", async () => {
  await renderAlarm();

  fireEvent.press(screen.getByRole("button", { name: "Call Mom" }));
  await advanceTime(10);

  expect(testEnvironment.services.audio.stopLoop).toHaveBeenCalledWith("siren");
});

it("cancels a scheduled fake call", async () => {
  useFakeCallStore.setState({ scheduledCall: { callerName: "Mom", ringsAtMs: Date.now() + 5000 } });

  await renderAlarm();

  expect(useFakeCallStore.getState().scheduledCall).toBeNull();
});

it.each(["Call 112", "Call Mom"])("opens the dialer at each fast tap on %s", async (name) => {
  await renderAlarm();

  for (const timeStamp of [0, 200, 400]) {
    const event = { nativeEvent: { pageX: 100, pageY: 600 }, timeStamp };
    await fireEventAsync.press(screen.getByRole("button", { name }), event);
    await advanceTime(200);
  }

  expect(testEnvironment.services.systemApps.openDialer).toHaveBeenCalledTimes(3);
});
