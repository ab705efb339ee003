import { MEMBER_INVITE_CODE } from "../../../dev/fakeApi/routes/members";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { MemberInviteScreen } from ".";

async function submitInvite() {
  await renderMemberScreen(MemberInviteScreen);
  await fillField("Name", "Ms. Jung");
  await pressButton("Create invite code");
}

it("shares the issued code", async () => {
  await submitInvite();

  await pressButton("Send invite");

  expect(testEnvironment.services.systemApps.shareText).toHaveBeenCalledWith(
    expect.stringContaining(MEMBER_INVITE_CODE),
  );
});

it("repeats the invite id in a retry", async () => {
  refuseOperation("issueMemberInvite", 429, "rateLimited");
  await submitInvite();

  await pressButton("Create invite code");

  const bodies = listRequests("issueMemberInvite").map(({ body }) => body);
  expect(bodies).toEqual([bodies[0], bodies[0]]);
});
