import { describe, expect, it } from "vitest";
import { createAcademyMember } from "../../../../dev/factories/academyMembers.ts";
import {
  assignAcademyOwner,
  closeAccount,
  createAcademyOwner,
} from "../../../../dev/factories/academyOwners.ts";
import {
  createScanningFamily,
  createVisits,
  ENTRANCE_POSITION,
  scheduleClass,
} from "../../../../dev/factories/attendance.ts";
import {
  createAssessment,
  createNotice,
  createReportDraft,
} from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { alertMissingStudents } from "../attendance/alertService.ts";
import { issueRosterInvite } from "../rosterLinks/service.ts";

const api = setUpTestApi();

async function readItems(user, path) {
  return (await api.as(user).get(path).expect(200)).body.items;
}

async function createClosedAccount() {
  const family = await createScanningFamily(api);
  await scheduleClass(api, family.entryKey, { weekdays: [0, 1, 2, 3, 4, 5, 6] });
  await createVisits(api, family.entryKey, ["2027-01-07"]);
  await createNotice(api, family);
  await createAssessment(api, family);
  await createReportDraft(api, family);
  await api.as(family.director).delete("/me").expect(204);
  return family;
}

describe("the family of a closed account", () => {
  it.each([
    ["parent", "familyLinkChange"],
    ["student", "ownLinkChange"],
  ])("notifies its %s", async (role, kind) => {
    const family = await createClosedAccount();

    expect(await listNotifiedUserIds(api, kind)).toEqual([family[role].id]);
  });

  it("keeps its inbox", async () => {
    const { parent } = await createClosedAccount();

    expect(await readItems(parent, "/me/inbox/items")).toHaveLength(2);
  });

  it("keeps its visits and receives no later absence", async () => {
    const { parent, child } = await createClosedAccount();
    api.clock.advanceTime({ days: 5 });

    const months = await readItems(parent, `/children/${child.id}/attendance?month=2027-01`);

    expect(months[0].days.at(-1)).toMatchObject({
      date: "2027-01-07",
      classSessions: [{ status: "present" }],
    });
  });

  it("has no class today", async () => {
    const { parent } = await createClosedAccount();

    expect(await readItems(parent, "/me/attendance")).toEqual([]);
  });

  it("receives no invoice for a later month", async () => {
    const { parent } = await createClosedAccount();
    api.clock.advanceTime({ months: 2 });

    expect(await readItems(parent, "/me/roster-links")).toMatchObject([
      { isAccountClosed: true, invoices: [{ month: "2027-01" }] },
    ]);
  });
});

describe("closeAcademyAccount", () => {
  it("returns the listing to unverified, without a timetable", async () => {
    const { academy } = await createClosedAccount();

    const { body } = await api.guest.get(`/academies/${academy.id}`);

    expect(body).toMatchObject({ isVerified: false, timetable: [] });
  });

  it("invalidates the entrance code", async () => {
    const { student, code } = await createClosedAccount();

    const { body } = await api
      .as(student)
      .post("/attendance")
      .send({ ...code, ...ENTRANCE_POSITION });

    expect(body.code).toBe("invalidEntranceCode");
  });

  it("invalidates a roster invite", async () => {
    const { academy, owner, parent } = await createRosterFamily(api);
    const { id: rosterEntryId } = await createRosterEntry(api, academy.id);
    const { code } = await issueRosterInvite(api, { ...owner, rosterEntryId });

    await closeAccount(api, owner);

    const { body } = await api.as(parent).post("/me/roster-invite-preview").send({ code });
    expect(body.code).toBe("invalidRosterInviteCode");
  });

  it("notifies the staff", async () => {
    const { academy, owner } = await createAcademyOwner(api);
    const manager = await createAcademyMember(api, academy.id, { role: "manager" });

    await closeAccount(api, owner);

    expect(await listNotifiedUserIds(api, "verificationResult")).toEqual([manager.id]);
  });

  it("excludes its classes from the not-arrived alert", async () => {
    await createClosedAccount();

    api.clock.advanceTime({ minutes: 30 });
    await alertMissingStudents(api);

    expect(await listNotifiedUserIds(api, "notArrived")).toEqual([]);
  });
});

describe("the listing's next owner", () => {
  async function createNextOwner() {
    const family = await createClosedAccount();
    const director = await createUser(api, { role: "director" });
    const owner = await assignAcademyOwner(api, family.academy.id, director.id);
    return { ...family, director, owner };
  }

  it.each([
    ["roster", { classes: [], entries: [] }],
    ["listing", { classes: [] }],
    ["attendance/2027-01-07", { entries: [] }],
    ["notices", { items: [] }],
    ["assessments", { items: [] }],
    ["reports?period=2026-12", { items: [] }],
  ])("reads nothing of the closed account's %s", async (suffix, expectedBody) => {
    const { academy, director } = await createNextOwner();

    const { body } = await api.as(director).get(`/academies/${academy.id}/${suffix}`);

    expect(body).toMatchObject(expectedBody);
  });

  it("is not notified when a family unlinks from the closed account", async () => {
    const { parent, child, rosterEntry, director } = await createNextOwner();

    await api.as(parent).delete(`/children/${child.id}/roster-links/${rosterEntry.id}`).expect(204);

    expect(await listNotifiedUserIds(api, "rosterLinkChange")).not.toContain(director.id);
  });

  it("links a child of the closed account", async () => {
    const { academy, owner, parent, child } = await createNextOwner();
    const { id: rosterEntryId } = await createRosterEntry(api, academy.id);
    const { code } = await issueRosterInvite(api, { ...owner, rosterEntryId });

    await api.as(parent).post(`/children/${child.id}/roster-links`).send({ code }).expect(204);

    expect(await readItems(parent, "/me/roster-links")).toMatchObject([
      { isAccountClosed: true },
      { isAccountClosed: false },
    ]);
  });
});
