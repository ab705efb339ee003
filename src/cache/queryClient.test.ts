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
