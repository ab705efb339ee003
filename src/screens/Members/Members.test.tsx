import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { MEMBER_INVITE_CODE } from "../../../dev/fakeApi/routes/members";
import { INSTRUCTOR_MEMBERSHIP } from "../../../test/factories/memberships";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { MembersScreen } from ".";

it("shows a new code for an unused invite", async () => {
  const expiresAt = "2099-01-01T00:00:00Z";
  const invite = { id: "invite", name: "Ms. Oh", role: "manager", classes: [], expiresAt };
  testEnvironment.api.members.invites.push(invite);
  await renderMemberScreen(MembersScreen);

  await pressButton(/Ms. Oh/);
  await pressButton("Create a new code");

  expect(await screen.findByText(MEMBER_INVITE_CODE)).toBeOnTheScreen();
});

it("hides inviting and the change record from an instructor", async () => {
  testEnvironment.api.members.members.push({
    id: "owner",
    name: "Mr. Kim",
    role: "owner",
    classes: [],
  });
  await renderMemberScreen(MembersScreen, undefined, INSTRUCTOR_MEMBERSHIP);

  await screen.findByText("Mr. Kim");

  expect(screen.queryByRole("button", { name: /Invite|Change record/ })).toBeNull();
});

it("reports the departure when a retry after a lost response is forbidden", async () => {
  testEnvironment.api.handlers.leaveAcademy = jest
    .fn()
    .mockRejectedValueOnce(new AxiosError("timeout"))
    .mockRejectedValue(createRefusal(403, "forbidden"));
  await renderMemberScreen(MembersScreen, undefined, INSTRUCTOR_MEMBERSHIP);

  await pressButton(/Leave this academy/);
  await pressButton("Leave");

  expect(await screen.findByText("You left the academy.")).toBeOnTheScreen();
});
