import { onlineManager } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import { cacheQuery, observeQuery, readStorageText } from "../../test/cachedQueries";
import { refuseOperation, signInAs, testEnvironment } from "../../test/testEnvironment";
import { getProfile } from "../api/account";
import { NetworkError } from "../api/errors";
import { queryClient } from "../cache/queryClient";
import { createAccountKey, createDirectoryKey } from "../cache/queryKeys";
import {
  getStoredMemberships,
  selectAcademy,
  setStoredMemberships,
  useSelectedMembership,
} from "../state/memberships";
import { appendEdit, useQueuedEditsStore } from "../state/queuedEdits";
import { endSession, expireSession, setSession } from "../state/session";
import { startAccessSync } from "./accessSync";

const PRIVATE_TEXT = "Minjun scored 92";
const MEMBERSHIPS = [{ academy: { id: "main" } }, { academy: { id: "branch" } }];

async function signInWithCachedInbox(role = "parent") {
  const session = signInAs(role);
  const queryKey = createAccountKey(session.userId, "inbox");
  await cacheQuery(queryKey, PRIVATE_TEXT);
  return { session, queryKey };
}

async function receiveAccessVersion(accessVersion) {
  testEnvironment.api.responseHeaders["access-version"] = String(accessVersion);
  await Promise.allSettled([getProfile()]);
}

const waitForStorageErasure = () =>
  waitFor(async () => expect(await readStorageText()).not.toContain(PRIVATE_TEXT));
const rejectRequest = () => Promise.reject(new NetworkError());

let stopAccessSync;
beforeEach(() => {
  stopAccessSync = startAccessSync();
});
afterEach(() => stopAccessSync());

describe.each([
  ["a higher Access-Version", () => receiveAccessVersion(1)],
  ["a revoked session", expireSession],
  ["a sign-out", endSession],
])("%s", (_title, endAccess) => {
  it("erases the account's queries from storage", async () => {
    await signInWithCachedInbox();

    await endAccess();

    await waitFor(async () => expect(await readStorageText()).not.toContain(PRIVATE_TEXT));
  });

  it("erases the account's queries from memory", async () => {
    const { queryKey } = await signInWithCachedInbox();

    await endAccess();

    await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBeUndefined());
  });

  it("erases the stored memberships", async () => {
    const { userId } = signInAs("director");
    setStoredMemberships(userId, MEMBERSHIPS);

    await endAccess();

    expect(getStoredMemberships(userId)).toEqual([]);
  });

  it("keeps the directory's queries", async () => {
    await signInWithCachedInbox();
    await cacheQuery(createDirectoryKey("academy"), "Hanbit Math");

    await endAccess();
    await waitForStorageErasure();

    expect(await readStorageText()).toContain("Hanbit Math");
  });
});

describe("an open screen's query", () => {
  it("is fetched again after a higher Access-Version", async () => {
    const { queryKey } = await signInWithCachedInbox();
    const observer = observeQuery(queryKey, async () => "Nothing yet");

    await receiveAccessVersion(1);

    await waitFor(() => expect(observer.getCurrentResult().data).toBe("Nothing yet"));
  });

  it("erases its data when that fetch fails", async () => {
    const { queryKey } = await signInWithCachedInbox();
    const observer = observeQuery(queryKey, rejectRequest);

    await receiveAccessVersion(1);

    await waitFor(() => expect(observer.getCurrentResult().data).toBeUndefined());
  });

  it("erases its data when a student's session is revoked", async () => {
    const { queryKey } = await signInWithCachedInbox("student");
    const observer = observeQuery(queryKey, rejectRequest);

    expireSession();

    await waitFor(() => expect(observer.getCurrentResult().data).toBeUndefined());
  });
});

it("reads Access-Version from a rejection", async () => {
  const { queryKey } = await signInWithCachedInbox();
  refuseOperation("getProfile", 403, "forbidden");

  await receiveAccessVersion(1);

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBeUndefined());
});

it("keeps what was cached under the reported Access-Version before a restart", async () => {
  const { session, queryKey } = await signInWithCachedInbox();
  await receiveAccessVersion(1);
  await waitForStorageErasure();
  await cacheQuery(queryKey, "A later notice");

  setSession(session);
  await receiveAccessVersion(1);
  await cacheQuery(createDirectoryKey("academy"), "Hanbit Math");

  expect(await readStorageText()).toContain("A later notice");
});

it("keeps only the edits that the server has not applied", async () => {
  onlineManager.setOnline(false);
  const { userId } = signInAs("parent");
  const edit = { userId, operationId: "deleteChild", input: { path: { childId: "child" } } };
  appendEdit({ ...edit, id: "applied", status: "applied", appliedAt: Date.now() });
  appendEdit({ ...edit, id: "pending", status: "pending" });

  expireSession();

  await waitFor(() =>
    expect(useQueuedEditsStore.getState().edits).toMatchObject([{ id: "pending" }]),
  );
});

it("keeps the selected academy after a higher Access-Version", async () => {
  setStoredMemberships(signInAs("director").userId, MEMBERSHIPS);
  selectAcademy("branch");

  await receiveAccessVersion(1);

  const { result } = renderHook(() => useSelectedMembership(MEMBERSHIPS));
  expect(result.current.academy.id).toBe("branch");
});

it("caches a parent's household again after a higher Access-Version", async () => {
  const { userId } = signInAs("parent");

  await receiveAccessVersion(1);

  await waitFor(() =>
    expect(queryClient.getQueryData(createAccountKey(userId, "household"))).toBeDefined(),
  );
});
