import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { signInAs, testEnvironment } from "../../test/testEnvironment";
import { replaceComparisonEntries, useComparisonStore } from "../state/comparison";
import { endSession, expireSession, setSession, useSessionStore } from "../state/session";
import { startAccountSync } from "./accountSync";

const createEntries = (...academyIds) =>
  academyIds.map((academyId) => ({
    academyId,
    courseId: null,
    hours: null,
    coveredHours: null,
    quotedFeeKRW: null,
    addedExtras: [],
  }));
const getLocalIds = () => useComparisonStore.getState().entries.map((entry) => entry.academyId);
const getSavedIds = () =>
  testEnvironment.api.account.comparison.entries.map((entry) => entry.academyId);

async function signInWithSavedComparison(...academyIds) {
  testEnvironment.api.account.comparison.entries = createEntries(...academyIds);
  const session = signInAs("parent");
  await waitFor(() => expect(getLocalIds()).toContain(academyIds[0]));
  return session;
}

let stopAccountSync;
beforeEach(() => {
  stopAccountSync = startAccountSync();
});
afterEach(() => stopAccountSync());

describe("the comparison", () => {
  it("keeps a guest's selection first when it is merged at sign-in", async () => {
    replaceComparisonEntries(createEntries("a", "b"));

    await signInWithSavedComparison("b", "c", "d");

    await waitFor(() => expect(getSavedIds()).toEqual(["a", "b", "c", "d"]));
  });

  it("is not sent back after it was loaded", async () => {
    await signInWithSavedComparison("a");

    expect(testEnvironment.api.requests.map((request) => request.operationId)).not.toContain(
      "saveComparison",
    );
  });

  it("is saved after each change", async () => {
    await signInWithSavedComparison("a");

    replaceComparisonEntries(createEntries("b"));

    await waitFor(() => expect(getSavedIds()).toEqual(["b"]));
  });

  it("leaves the phone but not the server at sign-out", async () => {
    await signInWithSavedComparison("a");

    endSession();
    await waitFor(() => expect(getLocalIds()).toEqual([]));

    expect([getLocalIds(), getSavedIds()]).toEqual([[], ["a"]]);
  });

  it("keeps an offline change across an expired session", async () => {
    const session = await signInWithSavedComparison("a");
    onlineManager.setOnline(false);
    replaceComparisonEntries(createEntries("b"));
    expireSession();
    onlineManager.setOnline(true);

    setSession({ ...session, token: "new token" });

    await waitFor(() => expect([getLocalIds(), getSavedIds()]).toEqual([["b"], ["b"]]));
  });
});

it("sends the app's language to the server", async () => {
  const { profile } = testEnvironment.api.account;
  profile.language = "ko";

  signInAs("parent");

  await waitFor(() => expect(profile.language).toBe("en"));
});

it("applies a role that was changed on another phone", async () => {
  const { profile } = testEnvironment.api.account;
  profile.role = "director";

  setSession({ token: "token", userId: profile.id, role: "parent" });

  await waitFor(() => expect(useSessionStore.getState().session.role).toBe("director"));
});
