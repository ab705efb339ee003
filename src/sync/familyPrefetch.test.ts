import { waitFor } from "@testing-library/react-native";
import { signInAs } from "../../test/testEnvironment";
import { createHouseholdQuery } from "../cache/familyQueries";
import { queryClient } from "../cache/queryClient";
import { startFamilyPrefetch } from "./familyPrefetch";

it.each([
  ["parent", true],
  ["director", true],
  ["student", false],
])("caches the household of a %s: %s", async (role, isCached) => {
  const { queryKey } = createHouseholdQuery(signInAs(role).userId);

  const stopFamilyPrefetch = startFamilyPrefetch();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  stopFamilyPrefetch();

  expect(queryClient.getQueryData(queryKey) !== undefined).toBe(isCached);
});
