import { screen, waitFor } from "@testing-library/react-native";
import { buildNoticeItem, NOTICE } from "../../../test/factories/inbox";
import { renderScreen } from "../../../test/renderScreen";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { InboxItemScreen } from ".";

async function renderItem(item: Schemas["InboxItem"]) {
  signInAs("parent");
  const { handlers } = testEnvironment.api;
  handlers.getInboxItem = () => item;
  handlers.markInboxItemsRead = () => undefined;
  await renderScreen(InboxItemScreen, { itemId: item.id });
  await screen.findByText(NOTICE.body);
}

it("marks an unopened item read once", async () => {
  await renderItem(buildNoticeItem());

  await waitFor(() =>
    expect(listRequests("markInboxItemsRead")).toMatchObject([{ body: { itemId: "item" } }]),
  );
});

it("sends no read receipt for an opened item", async () => {
  await renderItem(buildNoticeItem({ isRead: true, isOpened: true }));

  expect(listRequests("markInboxItemsRead")).toEqual([]);
});

it("shows the server's message for a deleted item", async () => {
  signInAs("parent");
  refuseOperation("getInboxItem", 404, "notFound", "This was deleted.");

  await renderScreen(InboxItemScreen, { itemId: "item" });

  expect(await screen.findByText("This was deleted.")).toBeOnTheScreen();
});
