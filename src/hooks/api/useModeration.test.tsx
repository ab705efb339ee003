import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { cacheQuery, readStorageText } from "../../../test/cachedQueries";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import { createAccountKey } from "../../cache/queryKeys";
import { useBlockAuthor } from "./useModeration";

async function blockAuthor() {
  const { handlers } = testEnvironment.api;
  handlers.blockAuthor = () => undefined;
  handlers.listBlocks = () => ({ items: [{ id: "block", displayName: "Bada" }], nextCursor: null });
  const { result } = renderHook(useBlockAuthor, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await act(() => result.current.mutateAsync("post"));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
}

it.each(["reviews", "questions"])(
  "erases the stored %s of another academy after a block",
  async (name) => {
    const { userId } = signInAs("parent");
    await cacheQuery(createAccountKey(userId, name, "otherAcademy"), "A rude post");

    await blockAuthor();

    await waitFor(async () => expect(await readStorageText()).not.toContain("A rude post"));
  },
);

it("stores the block list after a block", async () => {
  signInAs("parent");

  await blockAuthor();

  await waitFor(async () => expect(await readStorageText()).toContain("Bada"));
});
