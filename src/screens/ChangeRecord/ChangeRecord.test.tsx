import { screen } from "@testing-library/react-native";
import { MANAGER_MEMBERSHIP } from "../../../test/factories/memberships";
import { pressControl } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { ChangeRecordScreen } from ".";

it("attributes a change without actorName to the operator", async () => {
  testEnvironment.api.members.changes.push({
    id: "change",
    category: "academy",
    title: "Name changed",
    detail: null,
    actorName: null,
    createdAt: "2027-01-05T07:00:00.000Z",
  });

  await renderMemberScreen(ChangeRecordScreen);

  expect(await screen.findByText("Hakwongil team · 4:00 PM")).toBeOnTheScreen();
});

it("requests only the selected category", async () => {
  await renderMemberScreen(ChangeRecordScreen);

  await pressControl("radio", "Staff");

  expect(listRequests("listChanges").at(-1)?.query).toMatchObject({ category: "members" });
});

it("hides the staff category from a manager", async () => {
  await renderMemberScreen(ChangeRecordScreen, undefined, MANAGER_MEMBERSHIP);
  await screen.findByText("No changes yet");

  expect(screen.queryByRole("radio", { name: "Staff" })).toBeNull();
});
