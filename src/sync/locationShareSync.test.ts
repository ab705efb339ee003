import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../test/testEnvironment";
import { useLocationShareStore } from "../state/locationShare";
import { expireSession, setSession } from "../state/session";
import {
  startLocationShareSync,
  startSharing,
  stopSharing,
  subscribeToPositions,
} from "./locationShareSync";

const POSITION = { lat: 37.498765, lng: 127.061234, accuracyM: 12 };

let location;
let stopSync;

const reportPosition = () =>
  location.subscribeToUpdates.mock.lastCall[0]({ ...POSITION, isMocked: false });
const startShare = (id = "share") =>
  startSharing(location, async () => ({ id, remainingSeconds: 7200 }));

function storeShare({ userId }) {
  useLocationShareStore.setState({
    share: { id: "stored", userId, endsAtMs: Date.now() + 60_000 },
  });
}

async function launchApp(restoration = Promise.resolve()) {
  subscribeToPositions(location, restoration);
  void restoration.then(() => (stopSync = startLocationShareSync(location)));
  await jest.advanceTimersByTimeAsync(0);
}

async function launchAndShare() {
  signInAs("student");
  await launchApp();
  await startShare();
  location.stopUpdates.mockClear();
}

beforeEach(() => {
  location = testEnvironment.services.location;
});

afterEach(() => {
  stopSync();
});

describe("a position", () => {
  it("is sent without the phone's time", async () => {
    await launchAndShare();

    await reportPosition();

    expect(listRequests("updateSharedPosition").map(({ body }) => body)).toEqual([POSITION]);
  });

  it("is not stored when sending fails", async () => {
    await launchAndShare();
    refuseOperation("updateSharedPosition", 500, "internalError");

    await reportPosition();

    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toContain(String(POSITION.lat));
  });

  it("is not sent for another account", async () => {
    await launchAndShare();
    signInAs("student");

    await reportPosition();

    expect(listRequests("updateSharedPosition")).toEqual([]);
  });

  it("waits for the stored state at a background launch", async () => {
    const restoration = new Promise((resolve) => setTimeout(resolve, 100));
    await launchApp(restoration.then(() => storeShare(signInAs("student"))));

    await Promise.all([reportPosition(), jest.advanceTimersByTimeAsync(100)]);

    expect(listRequests("updateSharedPosition")).toMatchObject([{ path: { shareId: "stored" } }]);
  });
});

describe("position updates", () => {
  it("resume after a restart", async () => {
    storeShare(signInAs("student"));

    await launchApp();

    expect(location.startUpdates).toHaveBeenCalled();
  });

  it("stop at launch when no share is stored", async () => {
    await launchApp();

    expect(location.stopUpdates).toHaveBeenCalled();
  });

  it("stop after two hours", async () => {
    await launchAndShare();

    await jest.advanceTimersByTimeAsync(7200_000);

    expect(location.stopUpdates).toHaveBeenCalled();
  });

  it("stop at sign-out", async () => {
    await launchAndShare();

    setSession(null);
    await jest.advanceTimersByTimeAsync(0);

    expect(location.stopUpdates).toHaveBeenCalled();
  });

  it("stop when the session is revoked", async () => {
    await launchAndShare();

    expireSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(location.stopUpdates).toHaveBeenCalled();
  });

  it("stop when the server rejects the share", async () => {
    await launchAndShare();
    refuseOperation("updateSharedPosition", 404, "locationShareEnded");

    await reportPosition();

    expect(location.stopUpdates).toHaveBeenCalled();
  });

  it("continue after a server error", async () => {
    await launchAndShare();
    refuseOperation("updateSharedPosition", 500, "internalError");

    await reportPosition();

    expect(location.stopUpdates).not.toHaveBeenCalled();
  });

  it("do not start when the student signs out during the request", async () => {
    signInAs("student");
    await launchApp();

    const start = startShare();
    setSession(null);
    await start;

    expect(location.startUpdates).not.toHaveBeenCalled();
  });
});

it("repeats a failed end request until the server confirms it", async () => {
  await launchAndShare();
  refuseOperation("endLocationShare", 500, "internalError");
  await stopSharing(location);
  testEnvironment.api.handlers.endLocationShare = () => undefined;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listRequests("endLocationShare")).toHaveLength(2);
});
