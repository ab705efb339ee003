import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createFamily } from "../../../../dev/factories/families.ts";
import { buildNoticeInput, createNotice } from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listInbox } from "../../../../test/inbox.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const getNoticesPath = ({ academy }) => `/academies/${academy.id}/notices`;

function postNotice(family, overrides = {}) {
  return api
    .as(family.director)
    .post(getNoticesPath(family))
    .send(buildNoticeInput(family, overrides));
}

async function createClassmate({ academy }) {
  const family = await createFamily(api);
  const rosterEntry = await createRosterEntry(api, academy.id, {
    name: "이서연",
    childId: family.child.id,
  });
  return { ...family, rosterEntry };
}

describe("sendNotice", () => {
  it.each(["parent", "student"])("pushes the title to the %s", async (role) => {
    const family = await createRosterFamily(api);

    await postNotice(family, { title: "휴원 안내" }).expect(200);
    await api.runJobs();

    expect(api.pushSender.listPushes(family[role].id)).toMatchObject([{ body: "휴원 안내" }]);
  });

  it("names the child in the push title", async () => {
    const family = await createRosterFamily(api);

    await postNotice(family).expect(200);
    await api.runJobs();

    expect(api.pushSender.listPushes(family.parent.id)[0].title).toContain(family.child.name);
  });

  it("sends once for two requests with the same idempotency key", async () => {
    const family = await createRosterFamily(api);
    const key = randomUUID();
    const sendRequest = () => postNotice(family).set("Idempotency-Key", key).expect(200);

    await Promise.all([sendRequest(), sendRequest()]);

    expect(await listInbox(api, family.parent)).toHaveLength(1);
  });

  it("delivers once to a student whose id is repeated", async () => {
    const family = await createRosterFamily(api);

    await postNotice(family, {
      rosterEntryIds: [family.rosterEntry.id, family.rosterEntry.id],
    }).expect(200);

    expect(await listInbox(api, family.parent)).toHaveLength(1);
  });

  it("does not reach a classmate who was not chosen", async () => {
    const family = await createRosterFamily(api);
    const classmate = await createClassmate(family);

    await postNotice(family).expect(200);

    expect(await listInbox(api, classmate.parent)).toEqual([]);
  });

  it("does not reveal another recipient", async () => {
    const family = await createRosterFamily(api);
    const { rosterEntry, child } = await createClassmate(family);
    await postNotice(family, { rosterEntryIds: [family.rosterEntry.id, rosterEntry.id] }).expect(
      200,
    );

    const { text } = await api.as(family.parent).get("/me/inbox/items").expect(200);

    expect(text).not.toMatch(new RegExp(`${rosterEntry.name}|${rosterEntry.id}|${child.id}`));
  });

  it("leaves a student without a family out of deliveredCount", async () => {
    const family = await createRosterFamily(api);
    const unlinkedEntry = await createRosterEntry(api, family.academy.id);

    const { body } = await postNotice(family, {
      rosterEntryIds: [family.rosterEntry.id, unlinkedEntry.id],
    });

    expect(body.deliveredCount).toBe(1);
  });

  it("rejects another academy's student", async () => {
    const family = await createRosterFamily(api);
    const { rosterEntry } = await createRosterFamily(api);

    const response = await postNotice(family, { rosterEntryIds: [rosterEntry.id] });

    expect(response.text).toContain("recipientNotOnRoster");
  });
});

describe("sent notices", () => {
  it("counts a family once when the parent and the student have read it", async () => {
    const family = await createRosterFamily(api);
    const classmate = await createClassmate(family);
    await createNotice(api, family, {
      rosterEntryIds: [family.rosterEntry.id, classmate.rosterEntry.id],
    });
    const [{ id: itemId }] = await listInbox(api, family.parent);
    await api.as(family.parent).post("/me/inbox/read").send({ itemId }).expect(204);
    await api.as(family.student).post("/me/inbox/read").send({ itemId }).expect(204);

    const { body } = await api.as(family.director).get(getNoticesPath(family));

    expect(body.items).toMatchObject([{ recipientCount: 2, readCount: 1 }]);
  });

  it("names a recipient who has no linked family", async () => {
    const family = await createRosterFamily(api, {
      rosterEntry: { name: "문하준", childId: null },
    });
    const { id } = await createNotice(api, family);

    const { body } = await api.as(family.director).get(`${getNoticesPath(family)}/${id}`);

    expect(body.recipients).toMatchObject([{ name: "문하준", isLinked: false, isRead: false }]);
  });

  it("does not return another academy's notice", async () => {
    const family = await createRosterFamily(api);
    const { id } = await createNotice(api, await createRosterFamily(api));

    const response = await api.as(family.director).get(`${getNoticesPath(family)}/${id}`);

    expect(response.status).toBe(404);
  });

  it.each(["/me/inbox/items", "/me/notifications"])(
    "removes a deleted notice from %s",
    async (path) => {
      const family = await createRosterFamily(api);
      const { id } = await createNotice(api, family);

      await api
        .as(family.director)
        .delete(`${getNoticesPath(family)}/${id}`)
        .expect(204);

      expect((await api.as(family.parent).get(path)).body.items).toEqual([]);
    },
  );
});
