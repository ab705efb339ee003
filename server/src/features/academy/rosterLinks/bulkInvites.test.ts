import { expect, it } from "vitest";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createUnlinkedRoster() {
  const { director, academy } = await createAcademyOwner(api);
  const first = await createRosterEntry(api, academy.id, { name: "강하린" });
  const second = await createRosterEntry(api, academy.id, { name: "박도윤" });
  const path = `/academies/${academy.id}/roster-invites`;
  const issueInvites = async (rosterEntryIds) =>
    (await api.as(director).post(path).send({ rosterEntryIds }).expect(200)).body.items;
  const listInvites = async () => (await api.as(director).get(path).expect(200)).body.items;
  return { academy, first, second, issueInvites, listInvites };
}

async function acceptInvite({ code }) {
  const { parent, child } = await createFamily(api);
  return api.as(parent).post(`/children/${child.id}/roster-links`).send({ code });
}

it("returns a code that identifies its own entry", async () => {
  const { first, second, issueInvites } = await createUnlinkedRoster();
  const { parent } = await createFamily(api);
  const invites = await issueInvites([first.id, second.id]);
  const { code } = invites.find(({ rosterEntryId }) => rosterEntryId === second.id);

  const { body } = await api.as(parent).post("/me/roster-invite-preview").send({ code });

  expect(body.studentName).toBe("박도윤");
});

it("keeps an earlier code valid", async () => {
  const { first, issueInvites } = await createUnlinkedRoster();
  const [printedInvite] = await issueInvites([first.id]);

  await issueInvites([first.id]);

  expect((await acceptInvite(printedInvite)).status).toBe(204);
});

it("invalidates the entry's other codes when one is used", async () => {
  const { first, issueInvites } = await createUnlinkedRoster();
  const [printedInvite] = await issueInvites([first.id]);
  const [textedInvite] = await issueInvites([first.id]);

  await acceptInvite(textedInvite);

  expect((await acceptInvite(printedInvite)).body.code).toBe("invalidRosterInviteCode");
});

it("skips a linked entry", async () => {
  const { first, issueInvites } = await createUnlinkedRoster();
  await acceptInvite((await issueInvites([first.id]))[0]);

  expect(await issueInvites([first.id])).toEqual([]);
});

it("skips an entry of another academy", async () => {
  const { issueInvites } = await createUnlinkedRoster();
  const otherRoster = await createUnlinkedRoster();

  expect(await issueInvites([otherRoster.first.id])).toEqual([]);
});

it("lists the latest expiry of each invited entry", async () => {
  const { first, issueInvites, listInvites } = await createUnlinkedRoster();
  await issueInvites([first.id]);
  api.clock.advanceTime({ days: 3 });
  const [{ expiresAt }] = await issueInvites([first.id]);

  expect(await listInvites()).toEqual([{ rosterEntryId: first.id, expiresAt }]);
});
