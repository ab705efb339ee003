import { describe, expect, it } from "vitest";
import { getRetryDelayMs, isSuperseded } from "./deliveryRules.ts";

describe("getRetryDelayMs for an alarm", () => {
  const attempt = {
    kind: "alarm",
    retryCount: 1,
    durationMs: 0,
    notificationAgeMs: 0,
    retryAfterMs: 0,
  };

  it("returns 1 s for the first retry", () => {
    expect(getRetryDelayMs({ ...attempt, retryCount: 0 })).toBe(1000);
  });

  it("ignores Retry-After", () => {
    expect(getRetryDelayMs({ ...attempt, retryAfterMs: 60_000 })).toBe(13_000);
  });

  it("subtracts the duration of a timed-out attempt", () => {
    expect(getRetryDelayMs({ ...attempt, durationMs: 5000 })).toBe(8000);
  });

  it.each([
    [1_799_999, 13_000],
    [1_800_000, null],
  ])("at a notificationAgeMs of %i returns %s", (notificationAgeMs, expectedDelayMs) => {
    expect(getRetryDelayMs({ ...attempt, retryCount: 120, notificationAgeMs })).toBe(
      expectedDelayMs,
    );
  });
});

describe("isSuperseded", () => {
  it.each([
    ["locationSharingStarted", "locationSharingEnded", true],
    ["locationSharingEnded", "locationSharingStarted", true],
    ["locationSharingEnded", "alarm", true],
    ["alarmStopped", "alarm", true],
    ["alarmStopped", "alarmStopped", true],
    ["notArrived", "attendance", true],
    ["alarm", "alarmStopped", false],
    ["alarm", "alarm", false],
    ["attendance", "attendance", false],
  ])("for %s followed by %s returns %s", (kind, laterKind, expected) => {
    expect(isSuperseded(kind, [laterKind])).toBe(expected);
  });
});
