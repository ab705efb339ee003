import { waitFor } from "@testing-library/react-native";
import { buildChild } from "../../test/factories/household";
import { listRequests, signInAs, testEnvironment } from "../../test/testEnvironment";
import { createHouseholdQuery } from "../cache/familyQueries";
import { queryClient } from "../cache/queryClient";
import { startFamilyPrefetch } from "./familyPrefetch";

async function runPrefetch() {
  const stopFamilyPrefetch = startFamilyPrefetch();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  stopFamilyPrefetch();
}

it.each([
  ["parent", true],
  ["director", true],
  ["student", false],
])("caches the household of a %s: %s", async (role, isCached) => {
  const { queryKey } = createHouseholdQuery(signInAs(role).userId);

  await runPrefetch();

  expect(queryClient.getQueryData(queryKey) !== undefined).toBe(isCached);
});

describe.each(["getFamilySchedule", "getFamilyTuition", "listRefundEstimates"])(
  "%s",
  (operationId) => {
    it("is requested for an adult with a child", async () => {
      signInAs("director");
      testEnvironment.api.family.household.children.push(buildChild());

      await runPrefetch();

      expect(listRequests(operationId)).toHaveLength(1);
    });

    it("is not requested for an adult with no child", async () => {
      signInAs("director");

      await runPrefetch();

      expect(listRequests(operationId)).toEqual([]);
    });
  },
);
