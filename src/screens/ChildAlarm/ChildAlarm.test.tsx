import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import {
  holdResponses,
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { ChildAlarmScreen } from ".";

const PHONE = "01012345678";
const STARTED_AT = "2027-01-08T07:01:00.000Z";
const ALARM = {
  id: "alarm",
  startedAt: STARTED_AT,
  ageSeconds: 60,
  stoppedAt: null,
  isSafe: false,
};

function renderChildAlarm({ phone = PHONE, alarm = {}, location = {} } = {}) {
  const { safety, family } = testEnvironment.api;
  signInAs("parent");
  family.household.children.push({
    id: "child",
    name: "Jiwoo",
    grade: "middle1",
    phone,
    enrollments: [],
  });
  Object.assign(safety.childAlarm, { childPhone: phone, alarm: { ...ALARM, ...alarm } });
  Object.assign(safety.childLocation, location);
  return renderScreen(ChildAlarmScreen, { childId: "child" });
}

it("calls the child", async () => {
  await renderChildAlarm();

  await pressButton("Call Jiwoo");

  expect(testEnvironment.services.systemApps.openDialer).toHaveBeenCalledWith(PHONE);
});

it("offers the call to the child when the alarm cannot be loaded", async () => {
  refuseOperation("getChildAlarm", 503, "serviceUnavailable");

  await renderChildAlarm();

  await screen.findByText("Can't get updates");
  expect(await screen.findByRole("button", { name: "Call Jiwoo" })).toBeOnTheScreen();
});

it("calls 112 before any response has arrived", async () => {
  holdResponses();
  await renderChildAlarm();

  await pressButton("Call 112");

  expect(testEnvironment.services.systemApps.openDialer).toHaveBeenCalledWith("112");
});

it("offers to add a missing phone number", async () => {
  await renderChildAlarm({ phone: null });

  expect(await screen.findByText("Add number")).toBeOnTheScreen();
});

it("marks the alarm as opened", async () => {
  await renderChildAlarm();

  await waitFor(() =>
    expect(listRequests("markAlarmOpened")).toMatchObject([{ path: { alarmId: "alarm" } }]),
  );
});

describe("an alarm that loads in the background", () => {
  beforeEach(async () => {
    focusManager.setFocused(false);
    await renderChildAlarm();
    await screen.findByText("Jiwoo sounded the alarm");
  });

  afterEach(() => act(async () => focusManager.setFocused(undefined)));

  it("is not marked as opened", () => {
    expect(listRequests("markAlarmOpened")).toEqual([]);
  });

  it("is marked as opened when the app resumes", async () => {
    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(listRequests("markAlarmOpened")).toHaveLength(1));
  });
});

it.each([
  { alarm: {}, expected: "Jiwoo sounded the alarm" },
  { alarm: { stoppedAt: STARTED_AT }, expected: "Jiwoo's alarm stopped" },
  { alarm: { stoppedAt: STARTED_AT, isSafe: true }, expected: "Jiwoo says they're safe" },
])("shows the heading $expected", async ({ alarm, expected }) => {
  await renderChildAlarm({ alarm });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  { location: { remainingSeconds: 7200 }, expected: "Waiting for a location" },
  { location: { remainingSeconds: null }, expected: "Not sharing a location" },
])("shows $expected for $location", async ({ location, expected }) => {
  await renderChildAlarm({ location });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
