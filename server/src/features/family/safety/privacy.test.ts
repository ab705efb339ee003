import { describe, expect, it } from "vitest";
import { addGuardian, createChild, createFamily } from "../../../../dev/factories/families.ts";
import {
  createLocationShare,
  createSharingFamily,
} from "../../../../dev/factories/locationShares.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { isPositionStored, readLocation } from "../../../../test/locationSharing.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { findSession } from "../../identity/sessions/service.ts";
import { endLocationSharesJob, purgeLocationAuditJob } from "./jobs.ts";

const api = setUpTestApi();

/** The student has a mail address, so their account and session outlive the pairing. */
async function createMailStudentFamily() {
  const parent = await createUser(api);
  const student = await createUser(api, { role: "student" });
  const child = await createChild(api, parent.id, { linkedStudentUserId: student.id });
  return { parent, student, child, share: await createLocationShare(api, student) };
}

async function createGuardian({ child }) {
  const guardian = await createUser(api, { displayName: "민준 아빠" });
  await addGuardian(api, child.id, guardian.id);
  return guardian;
}

async function createRemovedGuardian({ parent, child }) {
  const guardian = await createGuardian({ child });
  await api.as(parent).delete(`/children/${child.id}/guardians/${guardian.id}`).expect(204);
  return guardian;
}

async function listShares({ student }, query = {}) {
  return (await api.as(student).get("/me/location-shares").query(query).expect(200)).body;
}

describe("a shared position", () => {
  it("is rejected for the director of the child's academy", async () => {
    const { director, student, child } = await createRosterFamily(api);
    await createLocationShare(api, student);

    const response = await api.as(director).get(`/children/${child.id}/location`);

    expect(response.status).toBe(403);
  });

  it("is rejected for a removed guardian", async () => {
    const family = await createSharingFamily(api);
    const guardian = await createRemovedGuardian(family);

    const response = await api.as(guardian).get(`/children/${family.child.id}/location`);

    expect(response.status).toBe(403);
  });

  it("does not appear under another parent's child", async () => {
    await createSharingFamily(api);

    const location = await readLocation(api, await createFamily(api));

    expect(location).toMatchObject({ position: null, remainingSeconds: null, endedAt: null });
  });

  it.each([
    ["the student signs out", ({ student }) => api.as(student).post("/auth/signout")],
    [
      "the student withdraws consent",
      ({ student }) => api.as(student).delete("/me/location-consent"),
    ],
    ["the student unpairs", ({ student }) => api.as(student).delete("/me/pairing")],
    [
      "the guardian unpairs",
      ({ parent, child }) => api.as(parent).delete(`/children/${child.id}/student`),
    ],
    ["the child is deleted", ({ parent, child }) => api.as(parent).delete(`/children/${child.id}`)],
  ])("is erased when %s", async (_event, sendRequest) => {
    const family = await createMailStudentFamily();

    await sendRequest(family).expect(204);

    expect(await isPositionStored(api)).toBe(false);
  });

  it("is erased when the guardian revokes the session", async () => {
    const { parent, student, child } = await createSharingFamily(api);
    const { sessionId } = await findSession(api, student.token);

    await api.as(parent).delete(`/children/${child.id}/student/sessions/${sessionId}`).expect(204);

    expect(await isPositionStored(api)).toBe(false);
  });
});

it("sends a removed guardian no push about a share", async () => {
  const family = await createSharingFamily(api);
  const guardian = await createRemovedGuardian(family);

  await api.as(family.student).delete(`/me/location-shares/${family.share.id}`).expect(204);

  expect(await listPushBodies(api, guardian)).not.toContainEqual(
    expect.stringContaining("위치 공유"),
  );
});

it("lists the statuses of a guardian's own children without positions", async () => {
  await createSharingFamily(api);
  const { parent, child } = await createSharingFamily(api);

  const response = await api.as(parent).get("/me/child-safety-statuses");

  expect(response.body.items).toEqual([
    {
      childId: child.id,
      childName: "민준",
      isPaired: true,
      share: { remainingSeconds: 7200, isPaused: false, positionAgeSeconds: 0 },
      alarmAt: null,
    },
  ]);
});

describe("the student's consent", () => {
  it("keeps the time of a withdrawal", async () => {
    const { student } = await createSharingFamily(api);

    await api.as(student).delete("/me/location-consent");

    const { rows } = await api.db.query("SELECT withdrawn_at FROM location_consents");
    expect(rows).toEqual([{ withdrawn_at: "2027-01-08T07:00:00.000Z" }]);
  });

  it("is required again after a withdrawal", async () => {
    const { student } = await createSharingFamily(api);
    await api.as(student).delete("/me/location-consent");

    const response = await api.as(student).post("/me/location-shares");

    expect(response.body.code).toBe("locationConsentRequired");
  });

  it("does not apply to a later pairing", async () => {
    const { student, child } = await createMailStudentFamily();
    await api.as(student).delete("/me/pairing").expect(204);
    await api.db.query("UPDATE children SET linked_student_user_id = $1 WHERE id = $2", [
      student.id,
      child.id,
    ]);

    const response = await api.as(student).get("/me/location-sharing");

    expect(response.body).toEqual({ consentedAt: null, activeShare: null });
  });
});

describe("the audit", () => {
  it("shows the student each viewer and time, without coordinates", async () => {
    const family = await createSharingFamily(api);
    api.clock.advanceTime({ minutes: 1 });

    await readLocation(api, family);

    const viewedAt = "2027-01-08T07:01:00.000Z";
    expect((await listShares(family)).items).toEqual([
      {
        id: family.share.id,
        startedAt: "2027-01-08T07:00:00.000Z",
        endedAt: null,
        viewers: [
          {
            displayName: "김하늘",
            firstViewedAt: viewedAt,
            lastViewedAt: viewedAt,
            positionCount: 1,
          },
        ],
      },
    ]);
  });

  it("counts a position once when the map polls it twice", async () => {
    const family = await createSharingFamily(api);

    await readLocation(api, family);
    await readLocation(api, family);

    expect((await listShares(family)).items[0].viewers).toMatchObject([{ positionCount: 1 }]);
  });

  it("keeps a view without the name after the viewer deletes their account", async () => {
    const family = await createSharingFamily(api);
    const guardian = await createGuardian(family);
    await readLocation(api, { ...family, parent: guardian });

    await api.as(guardian).delete("/me").expect(204);

    expect((await listShares(family)).items[0].viewers).toMatchObject([{ displayName: null }]);
  });

  it("continues with older shares on the next page", async () => {
    const family = await createSharingFamily(api);
    api.clock.advanceTime({ days: 1 });
    await api.as(family.student).post("/me/location-shares");
    const { nextCursor } = await listShares(family, { limit: 1 });

    const page = await listShares(family, { cursor: nextCursor });

    expect(page.items).toMatchObject([{ id: family.share.id }]);
  });

  it("is erased by a withdrawal of consent", async () => {
    const family = await createSharingFamily(api);

    await api.as(family.student).delete("/me/location-consent");

    expect((await listShares(family)).items).toEqual([]);
  });

  it.each([
    { days: 184, expectedCount: 1 },
    { days: 185, expectedCount: 0 },
  ])("has $expectedCount shares after $days days", async ({ days, expectedCount }) => {
    await createSharingFamily(api);
    api.clock.advanceTime({ days });

    await endLocationSharesJob.execute({}, api);
    await purgeLocationAuditJob.execute({}, api);

    expect((await api.db.query("SELECT FROM location_shares")).rowCount).toBe(expectedCount);
  });
});
