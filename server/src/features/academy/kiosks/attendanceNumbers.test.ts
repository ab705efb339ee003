import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { ATTENDANCE_NUMBER, createKioskFamily } from "../../../../dev/factories/kiosks.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { insertRosterEntries } from "../roster/queries.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";
import { issueRosterInvites } from "../rosterLinks/inviteService.ts";

const api = setUpTestApi();

it("assigns a distinct number to each entry of a full roster", async () => {
  const { owner } = await createAcademyOwner(api);
  const entries = Array.from({ length: MAX_ROSTER_SIZE }, () => ({
    id: randomUUID(),
    name: "김민준",
    enrolledOn: "2027-01-04",
    paymentDay: 5,
  }));
  await insertRosterEntries(api.db, owner.accountId, entries, api.clock.now());

  const invites = await issueRosterInvites(
    api,
    owner,
    entries.map(({ id }) => id),
  );

  expect(new Set(invites.map(({ attendanceNumber }) => attendanceNumber)).size).toBe(
    MAX_ROSTER_SIZE,
  );
});

it("returns the number to the linked family", async () => {
  const { parent } = await createKioskFamily(api);

  const { body } = await api.as(parent).get("/me/roster-links").expect(200);

  expect(body.items).toMatchObject([{ attendanceNumber: ATTENDANCE_NUMBER }]);
});

function reissueNumber({ director, academy, rosterEntry }) {
  return api
    .as(director)
    .post(`/academies/${academy.id}/roster/${rosterEntry.id}/attendance-number`)
    .expect(204);
}

it("replaces the number when it is reissued", async () => {
  const family = await createKioskFamily(api);

  await reissueNumber(family);

  const { body } = await api.as(family.parent).get("/me/roster-links").expect(200);
  expect(body.items[0].attendanceNumber).not.toBe(ATTENDANCE_NUMBER);
});

it("notifies the guardian of a reissued number", async () => {
  const family = await createKioskFamily(api);

  await reissueNumber(family);

  expect(await listPushBodies(api, family.parent)).toEqual([
    expect.stringContaining("출석 번호를 바꿨어요"),
  ]);
});
