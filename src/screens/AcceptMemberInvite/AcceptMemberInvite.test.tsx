import { screen } from "@testing-library/react-native";
import { OWNED_ACADEMY } from "../../../dev/fakeApi/routes/director";
import { MEMBER_INVITE_CODE } from "../../../dev/fakeApi/routes/members";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { AcceptMemberInviteScreen } from ".";

async function submitCodeAs(role: Schemas["Role"]) {
  signInAs(role);
  await renderScreen(AcceptMemberInviteScreen);
  await fillField("Invite code", MEMBER_INVITE_CODE);
  await pressButton("Next");
}

it("accepts the invite after its preview", async () => {
  await submitCodeAs("director");

  await pressButton("Join");

  expect(await screen.findByText(`You joined ${OWNED_ACADEMY.name}.`)).toBeOnTheScreen();
});

it("rejects a student without a request", async () => {
  await submitCodeAs("student");

  expect(await screen.findByText(/^A student account can't/)).toBeOnTheScreen();
  expect(listRequests("previewMemberInvite")).toEqual([]);
});
