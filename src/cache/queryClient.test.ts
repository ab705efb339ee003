import { waitFor } from "@testing-library/react-native";
import { createRefusal } from "../../dev/fakeApi/errors";
import { cacheQuery, observeQuery, readStorageText } from "../../test/cachedQueries";
import { createAccountKey, createDirectoryKey } from "./queryKeys";
import { invalidateQueries, queryClient } from "./queryClient";

describe("invalidateQueries", () => {
  it.each([
    ["invalidates a named account query", createAccountKey("user", "roster", "academy"), true],
    ["invalidates a named directory query", createDirectoryKey("search", {}), true],
    ["leaves another account query valid", createAccountKey("user", "household"), false],
  ])("%s", async (_title, queryKey, expected) => {
    queryClient.setQueryData(queryKey, {});

    await invalidateQueries(["roster", "search"]);

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(expected);
  });
});

it("erases a stored query that the server rejects", async () => {
  const queryKey = createAccountKey("user", "inboxItem", "item");
  await cacheQuery(queryKey, "A deleted notice");

  await observeQuery(queryKey, () => Promise.reject(createRefusal(404, "notFound"))).refetch();

  await waitFor(async () => expect(await readStorageText()).not.toContain("A deleted notice"));
});
