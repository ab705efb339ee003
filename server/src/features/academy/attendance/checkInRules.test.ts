import { describe, expect, it } from "vitest";
import { getNextScanKind, isDuplicateCheckIn } from "./checkInRules.ts";

const NOW = new Date("2027-01-12T16:00:00+09:00");

describe("getNextScanKind", () => {
  it.each([
    ["in", "no event", undefined],
    ["out", "an in of the same day", { kind: "in", at: "2027-01-12T15:00:00+09:00" }],
    ["in", "an out of the same day", { kind: "out", at: "2027-01-12T15:00:00+09:00" }],
    ["in", "an in of the previous day", { kind: "in", at: "2027-01-11T21:00:00+09:00" }],
  ])("returns %s after %s", (expected, _description, latestEvent) => {
    expect(getNextScanKind(latestEvent, NOW)).toBe(expected);
  });
});

describe("isDuplicateCheckIn", () => {
  it.each([
    [true, "15:58:00"],
    [false, "15:57:59"],
  ])("returns %s at 16:00:00 after an event at %s", (expected, time) => {
    expect(isDuplicateCheckIn({ at: `2027-01-12T${time}+09:00` }, NOW)).toBe(expected);
  });
});
