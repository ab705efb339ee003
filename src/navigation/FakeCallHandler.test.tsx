import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { renderScreen } from "../../test/renderScreen";
import { testEnvironment } from "../../test/testEnvironment";
import { FakeCallScreen } from "../screens/FakeCall";
import { FakeCallHandler } from "./FakeCallHandler";

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function scheduleCall(delaySeconds) {
  const { navigationActions } = await renderScreen(() => (
    <>
      <FakeCallScreen />
      <FakeCallHandler />
    </>
  ));
  await act(async () =>
    fireEvent.press(screen.getByRole("radio", { name: `In ${delaySeconds} s` })),
  );
  fireEvent.press(screen.getByRole("button", { name: `Ring in ${delaySeconds} seconds` }));
  return navigationActions;
}

/** Moves the clock without running timers, as on a locked phone. */
async function resumeAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });
}

it.each([
  { elapsedMs: 14_999, expectedCount: 0 },
  { elapsedMs: 15_000, expectedCount: 1 },
])(
  "has opened $expectedCount calls $elapsedMs ms into a 15 s delay",
  async ({ elapsedMs, expectedCount }) => {
    const navigationActions = await scheduleCall(15);

    await advanceTime(elapsedMs);

    expect(navigationActions).toHaveLength(expectedCount);
  },
);

it("schedules a notification with the caller's name", async () => {
  await scheduleCall(30);

  expect(testEnvironment.services.notifications.scheduleLocal).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Mom" }),
  );
});

it("cancels the notification when the call opens", async () => {
  await scheduleCall(5);

  await advanceTime(5000);

  expect(testEnvironment.services.notifications.cancelLocal).toHaveBeenCalled();
});

it("opens a call that became due while the phone was locked", async () => {
  const navigationActions = await scheduleCall(30);

  await resumeAfter(40_000);

  expect(navigationActions).toMatchObject([{ payload: { name: "IncomingCall" } }]);
});

it("discards a call that was due long ago", async () => {
  const navigationActions = await scheduleCall(30);

  await resumeAfter(10 * 60_000);

  expect(navigationActions).toEqual([]);
});

it("does not open a cancelled call", async () => {
  const navigationActions = await scheduleCall(5);

  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  await advanceTime(5000);

  expect(navigationActions).toEqual([]);
});
