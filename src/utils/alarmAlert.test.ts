import { getStopStatus, shouldRequestShare } from "./alarmAlert";

const MINUTE_MS = 60_000;

function buildStoppedAlert(delivery, stop = {}) {
  return { delivery, stop: { atMs: 0, isSafe: false, isConfirmed: false, ...stop } };
}

it.each([
  { delivery: "retrying", stop: {}, minutes: 600, expected: "alertPending" },
  { delivery: "accepted", stop: {}, minutes: 600, expected: "stopPending" },
  { delivery: "refused", stop: {}, minutes: 1, expected: "refused" },
  { delivery: "accepted", stop: { isConfirmed: true }, minutes: 29, expected: "stopped" },
  { delivery: "accepted", stop: { isConfirmed: true }, minutes: 30, expected: null },
  { delivery: "accepted", stop: { isConfirmed: true, isSafe: true }, minutes: 1, expected: "safe" },
])(
  "returns the stop status $expected after $minutes minutes",
  ({ delivery, stop, minutes, expected }) => {
    expect(getStopStatus(buildStoppedAlert(delivery, stop), minutes * MINUTE_MS)).toBe(expected);
  },
);

it.each([
  { minutes: 29, expected: true },
  { minutes: 30, expected: false },
])(
  "returns shouldRequestShare $expected $minutes minutes after the stop",
  ({ minutes, expected }) => {
    expect(shouldRequestShare(buildStoppedAlert("retrying"), minutes * MINUTE_MS)).toBe(expected);
  },
);
