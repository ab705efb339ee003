import { getLiveMapState } from "./childLocation";

const LOCATION = {
  isPaired: true,
  remainingSeconds: 600,
  endedAt: null,
  position: { lat: 37.5, lng: 127, accuracyM: 10, at: "2027-01-08T07:00:00.000Z", ageSeconds: 60 },
};

it.each([
  ["live", "a position is 179 seconds old", {}, 119],
  ["stale", "a position is 180 seconds old", {}, 120],
  ["ended", "the share expires with no new response", {}, 600],
  [
    "ended",
    "the server reports an end",
    { remainingSeconds: null, endedAt: "2027-01-08T07:00:00Z" },
    0,
  ],
  ["paused", "the phone lost location access", { isPaused: true }, 0],
  ["noAccess", "a paused share has no position", { isPaused: true, position: null }, 0],
  ["waiting", "a share has no position", { position: null }, 0],
  ["notSharing", "there is no recent share", { remainingSeconds: null, position: null }, 0],
  ["unpaired", "the child has no phone", { isPaired: false }, 0],
])("is %s when %s", (expectedStatus, _condition, overrides, elapsedSeconds) => {
  expect(getLiveMapState({ ...LOCATION, ...overrides }, elapsedSeconds).status).toBe(
    expectedStatus,
  );
});
