import { expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createManagedStudent() {
  const family = await createRosterFamily(api);
  const manager = await createAcademyMember(api, family.academy.id, { role: "manager" });
  const client = api.as(manager);
  const path = `/academies/${family.academy.id}`;
  return {
    ...family,
    manager,
    client,
    entryPath: `${path}/roster/${family.rosterEntry.id}`,
  };
}

it("keeps an event's actor name and time after that user is deleted", async () => {
  const { manager, client, entryPath } = await createManagedStudent();
  await client.patch(entryPath).send({ amountKRW: 320_000 }).expect(204);

  await client.delete("/me").expect(204);

  expect(await listAuditEvents(api, "feeChanged")).toMatchObject([
    { actorUserId: null, actorName: manager.displayName, createdAt: api.clock.now().toISOString() },
  ]);
});

it("records a fee change with the previous amount", async () => {
  const { client, entryPath, rosterEntry } = await createManagedStudent();

  await client
    .patch(entryPath)
    .send({ ...rosterEntry, amountKRW: 320_000 })
    .expect(204);

  expect(await listAuditEvents(api, "feeChanged")).toMatchObject([
    { details: { amountKRW: 320_000, previous: { amountKRW: 300_000 } } },
  ]);
});

it("records no fee change for a new name", async () => {
  const { client, entryPath, rosterEntry } = await createManagedStudent();

  await client
    .patch(entryPath)
    .send({ ...rosterEntry, name: "김민서" })
    .expect(204);

  expect(await listAuditEvents(api, "feeChanged")).toEqual([]);
});

it.each(["familyUnlinked", "rosterEntryDeleted"])(
  "records %s for a deleted entry",
  async (action) => {
    const { client, entryPath, manager } = await createManagedStudent();

    await client.delete(entryPath).expect(204);

    expect(await listAuditEvents(api, action)).toMatchObject([
      { actorUserId: manager.id, subjectName: "김민준" },
    ]);
  },
);

it("records the link that a guardian's account deletion ends", async () => {
  const { parent } = await createManagedStudent();

  await api.as(parent).delete("/me").expect(204);

  expect(await listAuditEvents(api, "familyUnlinked")).toMatchObject([{ subjectName: "김민준" }]);
});
