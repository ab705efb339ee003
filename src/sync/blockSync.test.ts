import { cacheQuery, readStorageText } from "../../test/cachedQueries";
import { signInAs, testEnvironment } from "../../test/testEnvironment";
import { createAccountKey } from "../cache/queryKeys";
import { syncBlocks } from "./blockSync";

const POST_TEXT = "A rude post";

let session;
const cachePost = () => cacheQuery(createAccountKey(session.userId, "reviews", "a"), POST_TEXT);

beforeEach(() => {
  session = signInAs("parent");
  testEnvironment.api.handlers.listBlocks = () => ({
    items: [{ id: "block", displayName: "Bada" }],
    nextCursor: null,
  });
});

it("erases the stored posts after a block on another phone", async () => {
  await cachePost();

  await syncBlocks(session);

  expect(await readStorageText()).not.toContain(POST_TEXT);
});

it("stores the block list after a block on another phone", async () => {
  await syncBlocks(session);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStorageText()).toContain("Bada");
});

it("keeps posts that were stored after the latest block", async () => {
  await syncBlocks(session);
  await cachePost();

  await syncBlocks(session);

  expect(await readStorageText()).toContain(POST_TEXT);
});
