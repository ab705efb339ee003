import { screen, waitFor } from "@testing-library/react-native";
import { MyAcademyScreen } from ".";
import { OWNED_ACADEMY } from "../../../dev/fakeApi/routes/director";
import { renderScreen } from "../../../test/renderScreen";
import {
  holdResponses,
  listRequestedOperations,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { removeStoredQueries } from "../../cache/offlineCache";
import { queryClient } from "../../cache/queryClient";
import { clearStoredAcademy } from "../../state/ownedAcademy";

async function loadOwnership() {
  await renderScreen(MyAcademyScreen);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await screen.unmountAsync();
}

/** Returns the operations that My Academy requests with an empty cache, before any response. */
async function listInitialOperations() {
  queryClient.clear();
  await removeStoredQueries();
  testEnvironment.api.requests.length = 0;
  holdResponses();
  await renderScreen(MyAcademyScreen);
  await waitFor(() => expect(listRequestedOperations()).toContain("getOwnership"));
  return listRequestedOperations();
}

describe("My Academy with an empty cache", () => {
  let userId: string;

  beforeEach(async () => {
    testEnvironment.api.handlers.getOwnership = () => ({
      academy: OWNED_ACADEMY,
      verification: null,
    });
    userId = signInAs("director").userId;
    await loadOwnership();
  });

  it("requests the roster together with the ownership", async () => {
    expect(await listInitialOperations()).toContain("getRoster");
  });

  it("does not use another account's academy", async () => {
    signInAs("director");

    expect(await listInitialOperations()).not.toContain("getRoster");
  });

  it("does not use the academy after the account's data is cleared", async () => {
    clearStoredAcademy(userId);

    expect(await listInitialOperations()).not.toContain("getRoster");
  });

  it("does not use an academy whose ownership was revoked", async () => {
    testEnvironment.api.handlers.getOwnership = () => ({ academy: null, verification: null });
    queryClient.clear();
    await loadOwnership();

    expect(await listInitialOperations()).not.toContain("getRoster");
  });
});
