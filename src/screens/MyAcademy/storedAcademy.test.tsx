import { screen, waitFor } from "@testing-library/react-native";
import { MyAcademyScreen } from ".";
import { OWNER_MEMBERSHIP } from "../../../dev/fakeApi/routes/director";
import { renderScreen } from "../../../test/renderScreen";
import {
  holdResponses,
  listRequestedOperations,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { removeStoredQueries } from "../../cache/offlineCache";
import { queryClient } from "../../cache/queryClient";
import { clearStoredMemberships } from "../../state/memberships";

async function loadMemberships() {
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
  await waitFor(() => expect(listRequestedOperations()).toContain("listMemberships"));
  return listRequestedOperations();
}

describe("My Academy with an empty cache", () => {
  let userId: string;

  beforeEach(async () => {
    testEnvironment.api.handlers.listMemberships = () => ({
      memberships: [OWNER_MEMBERSHIP],
      verification: null,
    });
    userId = signInAs("director").userId;
    await loadMemberships();
  });

  it("requests the roster together with the memberships", async () => {
    expect(await listInitialOperations()).toContain("getRoster");
  });

  it("does not use another account's academy", async () => {
    signInAs("director");

    expect(await listInitialOperations()).not.toContain("getRoster");
  });

  it("does not use the academy after the account's data is cleared", async () => {
    clearStoredMemberships(userId);

    expect(await listInitialOperations()).not.toContain("getRoster");
  });

  it("does not use an academy whose membership ended", async () => {
    testEnvironment.api.handlers.listMemberships = () => ({ memberships: [], verification: null });
    queryClient.clear();
    await loadMemberships();

    expect(await listInitialOperations()).not.toContain("getRoster");
  });
});
