import { pressButton, pressControl } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { MemberFormScreen } from ".";

const MEMBER: Schemas["Member"] = {
  id: "member",
  name: "Ms. Jung",
  displayName: "Jung",
  role: "instructor",
  classes: [],
  isCurrentUser: false,
};

function renderForm() {
  testEnvironment.api.members.members.push({ ...MEMBER });
  return renderMemberScreen(MemberFormScreen, { member: MEMBER });
}

it("sends only the changed fields", async () => {
  await renderForm();
  await pressControl("radio", /Manager/);

  await pressButton("Save");

  expect(listRequests("updateMember").map(({ body }) => body)).toEqual([{ role: "manager" }]);
});

it("removes the member after confirmation", async () => {
  await renderForm();

  await pressButton("Remove from academy");
  await pressButton("Remove");

  expect(testEnvironment.api.members.members).toEqual([]);
});
