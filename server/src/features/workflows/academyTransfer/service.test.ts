import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { closeAccount, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import {
  createScanningFamily,
  ENTRANCE_POSITION,
  scheduleClass,
} from "../../../../dev/factories/attendance.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { createCourseEdit } from "../../../../test/courseEdits.ts";
import { getAcademy } from "../../../../test/directory.ts";
import { createListingClient } from "../../../../test/listingOwner.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { listClassSessions } from "../../academy/classes/sessionService.ts";
import { transferAcademy } from "./service.ts";

const api = setUpTestApi();

async function transferToNewUser(academy) {
  const user = await createUser(api, { role: "director" });
  await transferAcademy(api, academy.id, user.email);
  return user;
}

describe.each([
  ["an open account", "ownershipTransferred", () => Promise.resolve()],
  ["a closed account", "accountReopened", (owner) => closeAccount(api, owner)],
])("the transfer of %s", (_description, auditAction, prepareAccount) => {
  async function createTransferredAccount() {
    const family = await createScanningFamily(api);
    await prepareAccount(family.owner);
    await api.db.query("DELETE FROM notifications");
    return { ...family, newOwner: await transferToNewUser(family.academy) };
  }

  it("transfers the roster to the new owner", async () => {
    const { newOwner, academy, rosterEntry } = await createTransferredAccount();

    const { body } = await api.as(newOwner).get(`/academies/${academy.id}/roster`);

    expect(body.entries).toMatchObject([{ id: rosterEntry.id }]);
  });

  it("leaves the former owner no membership", async () => {
    const { director } = await createTransferredAccount();

    expect((await api.as(director).get("/me/memberships")).body.memberships).toEqual([]);
  });

  it("accepts the printed entrance code", async () => {
    const { student, code } = await createTransferredAccount();

    const response = await api
      .as(student)
      .post("/attendance")
      .send({ ...code, ...ENTRANCE_POSITION });

    expect(response.ok).toBe(true);
  });

  it("revokes the former owner's kiosks", async () => {
    const { director, academy, owner } = await createAcademyOwner(api);
    const kiosksPath = `/academies/${academy.id}/kiosks`;
    const { body: kiosk } = await api.as(director).post(kiosksPath).send({ name: "입구" });
    await api.as(kiosk).get("/kiosk/session").expect(200);
    await prepareAccount(owner);

    await transferToNewUser(academy);

    expect((await api.as(kiosk).get("/kiosk/session")).status).toBe(401);
  });

  it("notifies the families", async () => {
    const { parent } = await createTransferredAccount();

    expect(await listNotifiedUserIds(api, "familyLinkChange")).toEqual([parent.id]);
  });

  it("records the operator's action", async () => {
    await createTransferredAccount();

    expect(await listAuditEvents(api, auditAction)).toMatchObject([{ actorKind: "operator" }]);
  });
});

describe("reopening", () => {
  it.each([
    ["an imported listing", {}],
    ["a listing that its owner added", { sourceId: null, type: "studyRoom" }],
  ])("restores the edits of %s", async (_description, fields) => {
    const { director, academy, owner } = await createAcademyOwner(api, fields);
    const client = createListingClient(api, director, academy.id);
    await client.saveProfile({ introduction: "소수 정예", phone: "01000000001" }).expect(204);
    await client.saveCourses([createCourseEdit()]).expect(204);
    await client.putRecord("instructors", randomUUID(), { name: "김서연", subject: "수학" });
    const detailBefore = await client.getDetail();
    await closeAccount(api, owner);

    const newOwner = await transferToNewUser(academy);

    expect(await client.getDetail()).toEqual({ ...detailBefore, verifiedOwnerId: newOwner.id });
  });

  it("does not restore the home address of a deleted owner", async () => {
    const { director, academy } = await createAcademyOwner(api, { sourceId: null });
    await api.as(director).delete("/me").expect(204);

    await transferToNewUser(academy);

    expect((await getAcademy(api, academy)).address).toBe("서울특별시 강남구 대치동");
  });

  it("stores the days without an account as closure days", async () => {
    const { academy, owner } = await createAcademyOwner(api);
    await closeAccount(api, owner);
    api.clock.advanceTime({ days: 3 });

    await transferToNewUser(academy);

    const { rows } = await api.db.query("SELECT date FROM closure_days ORDER BY date");
    expect(rows).toEqual([{ date: "2027-01-09" }, { date: "2027-01-10" }]);
  });

  it.each([
    ["cancels the sessions that started", "10:00", "22:00", "cancelled"],
    ["keeps the sessions that did not start", "22:00", "10:00", "scheduled"],
  ])("%s while the account was closed", async (_description, closingTime, reopeningTime, state) => {
    const { academy, owner, entryKey } = await createScanningFamily(api);
    await scheduleClass(api, entryKey, { weekdays: [1, 3] });
    api.clock.setTime(`2027-01-11T${closingTime}:00+09:00`);
    await closeAccount(api, owner);
    api.clock.setTime(`2027-01-13T${reopeningTime}:00+09:00`);

    await transferToNewUser(academy);

    const range = { startDate: "2027-01-11", endDate: "2027-01-13" };
    expect(await listClassSessions(api.db, owner, range)).toMatchObject([
      { classSession: { date: "2027-01-11", state } },
      { classSession: { date: "2027-01-13", state } },
    ]);
  });

  it("deletes an entrance code whose position was deleted with the owner", async () => {
    const { director, academy } = await createScanningFamily(api);
    await api.as(director).delete("/me").expect(204);

    await transferToNewUser(academy);

    expect((await api.db.query("SELECT FROM entrance_codes")).rowCount).toBe(0);
  });

  it("is rejected after 30 days", async () => {
    const { academy, owner } = await createAcademyOwner(api);
    await closeAccount(api, owner);
    api.clock.advanceTime({ days: 30, seconds: 1 });

    await expect(transferToNewUser(academy)).rejects.toThrow("in the last 30 days");
  });
});

it.each([
  ["No user has", () => "nobody@example.com"],
  ["is a student", async () => (await createUser(api, { role: "student" })).email],
  ["already owns", (director) => director.email],
])("rejects a recipient with the message %j", async (expectedMessage, getEmail) => {
  const { director, academy } = await createAcademyOwner(api);

  const transfer = transferAcademy(api, academy.id, await getEmail(director));

  await expect(transfer).rejects.toThrow(expectedMessage);
});
