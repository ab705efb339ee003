import { act, screen, waitFor } from "@testing-library/react-native";
import { buildChild } from "../../../test/factories/household";
import { buildNoticeItem } from "../../../test/factories/inbox";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { InboxScreen } from ".";

it("removes the unread tag after marking all items read", async () => {
  signInAs("parent");
  const item = buildNoticeItem();
  const { handlers } = testEnvironment.api;
  handlers.listInboxItems = () => ({ items: [item], nextCursor: null });
  handlers.markInboxItemsRead = () => Object.assign(item, { isRead: true });
  await renderScreen(InboxScreen);
  await screen.findByText("New");

  await pressButton("Mark all read");

  await waitFor(() => expect(screen.queryByText("New")).not.toBeOnTheScreen());
});

it("requests only the selected kind", async () => {
  signInAs("parent");
  await renderScreen(InboxScreen);

  await pressControl("radio", "Reports");

  expect(listRequests("listInboxItems").at(-1)?.query).toMatchObject({ kind: "report" });
});

it("clears the child filter after the selected child is deleted", async () => {
  signInAs("parent");
  const { children } = testEnvironment.api.family.household;
  children.push(buildChild(), buildChild({ name: "Harin" }));
  await renderScreen(InboxScreen);
  await pressControl("radio", "Harin");

  children.pop();
  await act(invalidateAccountQueries);

  await waitFor(() => expect(listRequests("listInboxItems").at(-1)?.query).toEqual({}));
});

it("hides the invite code action from a student's empty state", async () => {
  signInAs("student");
  testEnvironment.api.handlers.listInboxItems = () => ({ items: [], nextCursor: null });

  await renderScreen(InboxScreen);
  await screen.findByText("No notices yet");

  expect(screen.queryByText("Enter an academy's code")).toBeNull();
});
