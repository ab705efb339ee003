import { describe, expect, it } from "vitest";
import { addGuardian, createChild } from "../../../../dev/factories/families.ts";
import {
  createAssessment,
  createNotice,
  createReportDraft,
} from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listInbox } from "../../../../test/inbox.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { sendReports } from "../reports/draftService.ts";
import { endRosterLink } from "../rosterLinks/queries.ts";

const api = setUpTestApi();

/** Sends a notice, then a grade, then a report. */
async function createFamilyWithItems(overrides = {}) {
  const family = await createRosterFamily(api, overrides);
  await createNotice(api, family);
  api.clock.advanceTime({ minutes: 1 });
  await createAssessment(api, family);
  api.clock.advanceTime({ minutes: 1 });
  await sendReports(api, family.owner, [await createReportDraft(api, family)]);
  return family;
}

const listKinds = async (user, query = {}) =>
  (await listInbox(api, user, query)).map((item) => item.kind);

const markRead = (user, filter = {}) =>
  api.as(user).post("/me/inbox/read").send(filter).expect(204);

const getUnreadCounts = async (user) =>
  (await api.as(user).get("/me/inbox/unread-counts")).body.items;

describe("listInboxItems", () => {
  it("returns every kind to a guardian, newest first", async () => {
    const { parent } = await createFamilyWithItems();

    expect(await listKinds(parent)).toEqual(["report", "grade", "notice"]);
  });

  it("returns only notices to a student", async () => {
    const { student } = await createFamilyWithItems();

    expect(await listKinds(student)).toEqual(["notice"]);
  });

  it("returns nothing to a student for kind=grade", async () => {
    const { student } = await createFamilyWithItems();

    expect(await listKinds(student, { kind: "grade" })).toEqual([]);
  });

  it("filters by child", async () => {
    const { parent, academy } = await createFamilyWithItems();
    const sibling = await createChild(api, parent.id);
    const rosterEntry = await createRosterEntry(api, academy.id, { childId: sibling.id });
    await createNotice(api, { academy, rosterEntry });

    expect(await listKinds(parent, { childId: sibling.id })).toEqual(["notice"]);
  });

  it("returns nothing for another family's childId", async () => {
    const { child } = await createFamilyWithItems();

    expect(await listKinds(await createUser(api), { childId: child.id })).toEqual([]);
  });

  it("hides what was sent before the family's link", async () => {
    const { parent } = await createFamilyWithItems({
      rosterEntry: { readableFrom: new Date("2027-02-01") },
    });

    expect(await listKinds(parent)).toEqual([]);
  });

  it("is empty after an unlink", async () => {
    const { parent, child, rosterEntry } = await createFamilyWithItems();

    await endRosterLink(
      api.db,
      { rosterEntryId: rosterEntry.id, childId: child.id },
      api.clock.now(),
    );

    expect(await listKinds(parent)).toEqual([]);
  });

  it("pages through items of the same instant without a repeat", async () => {
    const family = await createRosterFamily(api);
    for (const title of ["A", "B", "C"]) await createNotice(api, family, { title });

    const { body } = await api.as(family.parent).get("/me/inbox/items?limit=2");
    const nextItems = await listInbox(api, family.parent, { cursor: body.nextCursor });

    expect([...body.items, ...nextItems].map((item) => item.content.title).toSorted()).toEqual([
      "A",
      "B",
      "C",
    ]);
  });
});

describe("getInboxItem", () => {
  it("rejects a student the id of their own grade", async () => {
    const { parent, student } = await createFamilyWithItems();
    const [item] = await listInbox(api, parent, { kind: "grade" });

    const response = await api.as(student).get(`/me/inbox/items/${item.id}`);

    expect(response.status).toBe(404);
  });
});

describe("markInboxItemsRead", () => {
  it("marks a sibling's copy of the opened notice", async () => {
    const family = await createRosterFamily(api);
    const sibling = await createChild(api, family.parent.id);
    const siblingEntry = await createRosterEntry(api, family.academy.id, { childId: sibling.id });
    await createNotice(api, family, { rosterEntryIds: [family.rosterEntry.id, siblingEntry.id] });
    const [item] = await listInbox(api, family.parent);

    await markRead(family.parent, { itemId: item.id });

    expect(await listInbox(api, family.parent)).toMatchObject([{ isRead: true }, { isRead: true }]);
  });

  it("marks only the given item", async () => {
    const { parent, child } = await createFamilyWithItems();
    const [item] = await listInbox(api, parent);

    await markRead(parent, { itemId: item.id });

    expect(await getUnreadCounts(parent)).toEqual([{ childId: child.id, unreadCount: 2 }]);
  });

  it("leaves the items unread for another guardian", async () => {
    const { parent, child } = await createFamilyWithItems();
    const secondGuardian = await createUser(api);
    await addGuardian(api, child.id, secondGuardian.id);

    await markRead(parent);

    expect(await getUnreadCounts(secondGuardian)).toMatchObject([{ unreadCount: 3 }]);
  });

  it("marks the items' notifications", async () => {
    const { parent } = await createFamilyWithItems();

    await markRead(parent, { kind: "notice" });

    const response = await api.as(parent).get("/me/notifications/unread-count");

    expect(response.body).toEqual({ unreadCount: 2 });
  });
});
