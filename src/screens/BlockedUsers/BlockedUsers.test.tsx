import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { BlockedUsersScreen } from ".";

async function unblockOnlyUser() {
  signInAs("parent");
  await renderScreen(BlockedUsersScreen);
  await pressButton("Unblock Harin");
}

beforeEach(() => {
  const items = [{ id: "block", displayName: "Harin", createdAt: "2027-01-05T07:00:00.000Z" }];
  testEnvironment.api.handlers.listBlocks = () => ({ items, nextCursor: null });
  testEnvironment.api.handlers.deleteBlock = () => items.pop();
});

it("shows the empty state after the last block is deleted", async () => {
  await unblockOnlyUser();

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it("keeps the row when the deletion fails", async () => {
  refuseOperation("deleteBlock", 429, "rateLimited", "Too many requests.");

  await unblockOnlyUser();

  expect(await screen.findByText("Too many requests.")).toBeOnTheScreen();
  expect(screen.getByText("Harin")).toBeOnTheScreen();
});
