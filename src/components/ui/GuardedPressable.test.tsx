import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { callApi } from "../../api/client";
import { guardCurrentTap } from "../../state/doubleTapGuard";
import { GuardedPressable } from "./GuardedPressable";

const onSecondPress = jest.fn();
const onCall = jest.fn(guardCurrentTap);
let startTimeMs = 0;

function renderControls(onFirstPress) {
  return renderScreen(() => (
    <>
      <GuardedPressable aria-label="First" onPress={onFirstPress} />
      <GuardedPressable aria-label="Second" onPress={onSecondPress} />
      <GuardedPressable isEmergency aria-label="Call" onPress={onCall} />
    </>
  ));
}

function tapControl(label, elapsedMs, pageX = 100) {
  return fireEventAsync.press(screen.getByLabelText(label), {
    nativeEvent: { pageX, pageY: 300 },
    timeStamp: startTimeMs + elapsedMs,
  });
}

beforeEach(() => {
  startTimeMs += 60_000;
});

describe("after a guarded tap", () => {
  beforeEach(async () => {
    await renderControls(guardCurrentTap);
    await tapControl("First", 0);
  });

  it.each([
    { elapsedMs: 499, expectedCount: 0 },
    { elapsedMs: 500, expectedCount: 1 },
  ])(
    "runs another control at that position $expectedCount times after $elapsedMs ms",
    async ({ elapsedMs, expectedCount }) => {
      await tapControl("Second", elapsedMs);

      expect(onSecondPress).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("extends the guard with each ignored tap", async () => {
    for (const elapsedMs of [400, 800, 1200]) await tapControl("Second", elapsedMs);

    expect(onSecondPress).not.toHaveBeenCalled();
  });

  it("does not extend the guard against an emergency control", async () => {
    for (const elapsedMs of [300, 600, 900]) await tapControl("Call", elapsedMs);

    expect(onCall).toHaveBeenCalledTimes(2);
  });

  it("accepts a tap on the adjacent control", async () => {
    await tapControl("Second", 120, 144);

    expect(onSecondPress).toHaveBeenCalled();
  });

  it("accepts a screen reader's press, which has no position", async () => {
    const clickEvent = { nativeEvent: {}, timeStamp: startTimeMs + 120 };

    await fireEventAsync.press(screen.getByLabelText("Second"), clickEvent);

    expect(onSecondPress).toHaveBeenCalled();
  });
});

it.each([
  { operationId: "signOut", expectedCount: 0 },
  { operationId: "getHousehold", expectedCount: 1 },
])(
  "accepts $expectedCount repetitions of a tap that requests $operationId",
  async ({ operationId, expectedCount }) => {
    await renderControls(() => void callApi(operationId, {}).catch(() => undefined));

    await tapControl("First", 0);
    await tapControl("Second", 120);

    expect(onSecondPress).toHaveBeenCalledTimes(expectedCount);
  },
);

it("accepts fast taps while an unrelated write starts between them", async () => {
  await renderControls(jest.fn());
  await tapControl("Second", 0);
  await act(() => jest.advanceTimersByTimeAsync(150));
  guardCurrentTap();

  await tapControl("Second", 200);

  expect(onSecondPress).toHaveBeenCalledTimes(2);
});
