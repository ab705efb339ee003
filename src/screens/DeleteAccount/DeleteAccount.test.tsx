import { onlineManager } from "@tanstack/react-query";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { useSessionStore } from "../../state/session";
import { DeleteAccountScreen } from ".";

async function confirmDeletion({ deletesPosts = false } = {}) {
  await renderScreen(DeleteAccountScreen);
  if (deletesPosts) await fireEventAsync.press(screen.getByRole("switch"));
  await fireEventAsync.press(screen.getByRole("checkbox"));
  await fireEventAsync.press(screen.getByRole("button", { name: "Delete my account" }));
}

it("signs out after the server deleted the account", async () => {
  signInAs("parent");

  await confirmDeletion();

  await screen.findByText("Your account was deleted.");
  expect(useSessionStore.getState().session).toBeNull();
});

it("reports the deletion when an earlier attempt's response was lost", async () => {
  signInAs("parent");
  refuseOperation("deleteAccount", 401, "accountDeleted");

  await confirmDeletion();

  await screen.findByText("Your account was deleted.");
  expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: false });
});

it("remains signed in when the server is unreachable", async () => {
  const session = signInAs("parent");
  onlineManager.setOnline(false);

  await confirmDeletion();

  await screen.findByText("We couldn't reach the server. Try again.");
  expect(useSessionStore.getState().session).toEqual(session);
});

it.each([
  ["anonymize", false],
  ["delete", true],
])("sends posts=%s when the switch is %s", async (expectedPosts, deletesPosts) => {
  signInAs("parent");
  const deleteAccount = jest.fn();
  testEnvironment.api.handlers.deleteAccount = ({ query }) => deleteAccount(query);

  await confirmDeletion({ deletesPosts });

  await screen.findByText("Your account was deleted.");
  expect(deleteAccount).toHaveBeenCalledWith({ posts: expectedPosts });
});
