import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, QueryObserver } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { createRefusal } from "../../dev/fakeApi/errors";
import { signInAs, testEnvironment } from "../../test/testEnvironment";
import { queryClient } from "../cache/queryClient";
import { createAccountKey } from "../cache/queryKeys";
import { useQueuedEdits } from "../hooks/api/useQueuedEdits";
import { restorePersistedStores } from "../state/createPersistedStore";
import { clearQueuedEdits, useQueuedEditsStore } from "../state/queuedEdits";
import { setSession } from "../state/session";
import { enqueueEdit } from "./editQueue";

function setUpQueue({ isOnline = true } = {}) {
  const updateChild = jest.fn();
  testEnvironment.api.handlers.updateChild = updateChild;
  onlineManager.setOnline(isOnline);
  return { updateChild, session: signInAs("parent") };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getEdits = () => useQueuedEditsStore.getState().edits;
const getSentNames = () => testEnvironment.api.requests.map((request) => request.body.name);

async function enqueueChild(name, replacedEditId) {
  const input = { path: { childId: name }, body: { name, grade: "middle1" } };
  enqueueEdit({ operationId: "updateChild", input, label: name }, replacedEditId);
  await advanceTime();
}

async function restoreConnection() {
  onlineManager.setOnline(true);
  await advanceTime();
}

describe("delivery", () => {
  it("sends offline edits in order on reconnect", async () => {
    setUpQueue({ isOnline: false });
    await enqueueChild("first");
    await enqueueChild("second");

    await restoreConnection();

    expect(getSentNames()).toEqual(["first", "second"]);
  });

  it("sends an edit that was restored from storage", async () => {
    setUpQueue({ isOnline: false });
    await enqueueChild("first");
    const storedEdits = await AsyncStorage.getItem("queuedEdits");
    useQueuedEditsStore.setState({ edits: [] });
    await AsyncStorage.setItem("queuedEdits", storedEdits);

    await restorePersistedStores();
    await restoreConnection();

    expect(getSentNames()).toEqual(["first"]);
  });

  it("repeats the idempotency key after a lost response", async () => {
    setUpQueue().updateChild.mockRejectedValueOnce(new AxiosError("timeout"));

    await enqueueChild("first");
    await advanceTime(1000);

    const keys = testEnvironment.api.requests.map(({ headers }) => headers["Idempotency-Key"]);
    expect(keys).toEqual([getEdits()[0].id, getEdits()[0].id]);
  });

  it("doubles the delay between retries", async () => {
    setUpQueue().updateChild.mockRejectedValue(new AxiosError("timeout"));

    await enqueueChild("first");
    await advanceTime(1000 + 2000 + 4000);

    expect(getSentNames()).toHaveLength(4);
  });

  it("retries without a delay when the app resumes", async () => {
    setUpQueue().updateChild.mockRejectedValueOnce(new AxiosError("timeout"));
    await enqueueChild("first");

    focusManager.onFocus();
    await advanceTime();

    expect(getEdits()[0].status).toBe("applied");
  });

  it("sends no later edit while an earlier one fails", async () => {
    setUpQueue().updateChild.mockRejectedValue(createRefusal(503, "serviceUnavailable"));

    await enqueueChild("first");
    await enqueueChild("second");
    await advanceTime(600_000);

    expect(getSentNames()).not.toContain("second");
  });
});

describe("rejection", () => {
  it("keeps the input with the server's message", async () => {
    setUpQueue().updateChild.mockRejectedValue(createRefusal(422, "invalidInput", "Check it."));

    await enqueueChild("first");

    expect(getEdits()).toMatchObject([
      { status: "refused", errorMessage: "Check it.", input: { body: { name: "first" } } },
    ]);
  });

  it("continues with the next edit", async () => {
    const { updateChild } = setUpQueue({ isOnline: false });
    updateChild.mockRejectedValueOnce(createRefusal(403, "forbidden"));
    await enqueueChild("first");
    await enqueueChild("second");

    await restoreConnection();

    expect(getEdits().map((edit) => edit.status)).toEqual(["refused", "applied"]);
  });

  it("removes a rejected edit when its correction is enqueued", async () => {
    setUpQueue().updateChild.mockRejectedValueOnce(createRefusal(422, "invalidInput"));
    await enqueueChild("first");

    await enqueueChild("corrected", getEdits()[0].id);

    expect(getEdits().map((edit) => edit.label)).toEqual(["corrected"]);
  });

  it("treats a repeated 500 as a rejection", async () => {
    setUpQueue().updateChild.mockRejectedValue(createRefusal(500, "internalError"));

    await enqueueChild("first");
    await advanceTime(60_000);

    expect(getEdits()[0].status).toBe("refused");
  });
});

describe("refetching", () => {
  /** Observes a query whose first fetch gives `firstResult`, and every later one "fresh". */
  async function observeAccountQuery(firstResult) {
    const queryFn = jest.fn().mockReturnValueOnce(firstResult).mockReturnValue("fresh");
    const observer = new QueryObserver(queryClient, {
      queryKey: createAccountKey(null, "household"),
      queryFn,
    });
    observer.subscribe(jest.fn());
    await advanceTime();
    return observer;
  }

  it("restarts a first fetch that began before the edit", async () => {
    setUpQueue();
    const observer = await observeAccountQuery(new Promise(jest.fn()));

    await enqueueChild("first");

    expect(observer.getCurrentResult().data).toBe("fresh");
  });

  it("refetches after a rejection", async () => {
    setUpQueue().updateChild.mockRejectedValue(createRefusal(403, "forbidden"));
    const observer = await observeAccountQuery("stale");

    await enqueueChild("first");

    expect(observer.getCurrentResult().data).toBe("fresh");
  });
});

describe("accounts", () => {
  it("sends the edit of an expired session after the next sign-in", async () => {
    const { updateChild, session } = setUpQueue();
    updateChild.mockRejectedValueOnce(createRefusal(401, "unauthenticated"));
    await enqueueChild("first");

    setSession({ ...session, token: "renewed" });
    await advanceTime();

    expect(getEdits()[0].status).toBe("applied");
  });

  it("does not send another account's edit", async () => {
    setUpQueue({ isOnline: false });
    await enqueueChild("first");

    signInAs("parent");
    await restoreConnection();

    expect(getSentNames()).toEqual([]);
  });

  it("clears only the edits of the given account", async () => {
    const { session } = setUpQueue({ isOnline: false });
    await enqueueChild("first");
    signInAs("parent");
    await enqueueChild("second");

    clearQueuedEdits(session.userId);

    expect(getEdits().map((edit) => edit.label)).toEqual(["second"]);
  });
});

describe("useQueuedEdits", () => {
  it("returns an applied edit for data that predates it", async () => {
    setUpQueue();
    await enqueueChild("first");

    const { result } = renderHook(() => useQueuedEdits(["updateChild"], Date.now() - 1));

    expect(result.current).toHaveLength(1);
  });

  it("omits an applied edit for data that was fetched after it", async () => {
    setUpQueue();
    await enqueueChild("first");

    const { result } = renderHook(() => useQueuedEdits(["updateChild"], Date.now() + 1));

    expect(result.current).toEqual([]);
  });

  it("omits another account's edit", async () => {
    setUpQueue({ isOnline: false });
    await enqueueChild("first");
    signInAs("parent");

    const { result } = renderHook(() => useQueuedEdits(["updateChild"], 0));

    expect(result.current).toEqual([]);
  });
});
