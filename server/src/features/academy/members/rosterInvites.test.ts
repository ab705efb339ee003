import { expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createInvites() {
  const { academy, director } = await createAcademyOwner(api);
  const manager = await createAcademyMember(api, academy.id, { role: "manager" });
  const entry = await createRosterEntry(api, academy.id);
  const path = `/academies/${academy.id}`;
  const issueCode = async (user) =>
    (await api.as(user).post(`${path}/roster/${entry.id}/invite`)).body.code;
  return {
    director,
    manager,
    path,
    memberPath: `${path}/members/${manager.memberId}`,
    ownerCode: await issueCode(director),
    managerCode: await issueCode(manager),
  };
}

async function isCodeValid(code) {
  const parent = await createUser(api, { role: "parent" });
  return (await api.as(parent).post("/me/roster-invite-preview").send({ code })).ok;
}

it.each([
  ["is removed", ({ director, memberPath }) => api.as(director).delete(memberPath)],
  ["leaves", ({ manager, path }) => api.as(manager).delete(`${path}/membership`)],
  [
    "becomes an instructor",
    ({ director, memberPath }) => api.as(director).patch(memberPath).send({ role: "instructor" }),
  ],
])("revokes only the roster invite codes of a manager who %s", async (_description, endAccess) => {
  const invites = await createInvites();

  await endAccess(invites).expect(204);

  expect(await isCodeValid(invites.managerCode)).toBe(false);
  expect(await isCodeValid(invites.ownerCode)).toBe(true);
});

it("keeps the roster invite codes of a renamed manager", async () => {
  const { director, memberPath, managerCode } = await createInvites();

  await api.as(director).patch(memberPath).send({ name: "한 실장" }).expect(204);

  expect(await isCodeValid(managerCode)).toBe(true);
});
