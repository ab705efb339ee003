import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../dev/factories/academies.ts";
import { createFamily, createTwoGuardianFamily } from "../../../dev/factories/families.ts";
import { ARRIVAL_NOTIFICATION, createNotification } from "../../../dev/factories/notifications.ts";
import { createUser } from "../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../test/testApi.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { enqueueNotification, enqueueNotifications } from "./enqueueNotification.ts";

const api = setUpTestApi();

function enqueueArrival(overrides) {
  return enqueueNotification(api, { ...ARRIVAL_NOTIFICATION, ...overrides });
}

async function deliverPushes() {
  await api.runJobs();
  return api.pushSender.sentPushes;
}

async function listStoredUserIds() {
  const { rows } = await api.pool.query("SELECT user_id FROM notifications ORDER BY user_id");
  return rows.map((row) => row.user_id);
}

describe("enqueueNotification", () => {
  it("uses each recipient's language", async () => {
    const koreanUser = await createUser(api, { language: "ko" });
    const englishUser = await createUser(api, { language: "en" });

    await enqueueArrival({ recipients: [koreanUser.id, englishUser.id] });
    await api.runJobs();

    expect(api.pushSender.listPushes(koreanUser.id)).toMatchObject([{ title: "등원 알림" }]);
    expect(api.pushSender.listPushes(englishUser.id)).toMatchObject([{ title: "In" }]);
  });

  it.each([
    { recipients: "guardians", expectedMembers: ["parent"] },
    { recipients: "student", expectedMembers: ["student"] },
    { recipients: "family", expectedMembers: ["parent", "student"] },
  ])(
    "resolves recipients $recipients to $expectedMembers",
    async ({ recipients, expectedMembers }) => {
      const family = await createFamily(api);
      await createFamily(api);

      await enqueueArrival({ recipients, childId: family.child.id });

      expect(await listStoredUserIds()).toEqual(
        expectedMembers.map((name) => family[name].id).sort(),
      );
    },
  );

  it("sends the tap target as the push data", async () => {
    const { parent, child } = await createFamily(api);
    const academy = await createAcademy(api);
    const target = { childId: child.id, academyId: academy.id, recordId: randomUUID() };

    await enqueueArrival({ recipients: "guardians", ...target });

    expect(await deliverPushes()).toMatchObject([
      { data: { kind: "attendance", userId: parent.id, ...target } },
    ]);
  });

  it("pushes once to a user who is listed twice", async () => {
    const user = await createUser(api);

    await enqueueArrival({ recipients: [user.id, user.id] });

    expect(await deliverPushes()).toHaveLength(1);
  });

  it("pushes once to each recipient of a fan-out that spans several jobs", async () => {
    const users = await Promise.all(Array.from({ length: 45 }, () => createUser(api)));
    const userIds = users.map((user) => user.id).sort();

    await enqueueArrival({ kind: "tuitionChange", recipients: userIds });

    expect((await deliverPushes()).map((push) => push.userId).sort()).toEqual(userIds);
  });

  it("pushes nothing when the caller's transaction rolls back", async () => {
    const user = await createUser(api);

    const transaction = runInTransaction(api.pool, async (db) => {
      await createNotification({ ...api, db }, user.id);
      throw new Error("rollback");
    });

    await expect(transaction).rejects.toThrow("rollback");
    expect(await deliverPushes()).toEqual([]);
  });

  it("accepts a body that ends in half a surrogate pair", async () => {
    const user = await createUser(api);
    const excerpt = "안녕😀".slice(0, 3);

    await enqueueArrival({ recipients: [user.id], body: { ko: excerpt, en: excerpt } });

    expect(await listStoredUserIds()).toEqual([user.id]);
  });
});

describe("enqueueNotifications", () => {
  it("sends each family its own text", async () => {
    const families = [await createFamily(api), await createFamily(api)];
    const contents = families.map(({ child }) => ({
      recipients: "guardians" as const,
      childId: child.id,
      title: ARRIVAL_NOTIFICATION.title,
      body: { ko: child.id, en: child.id },
    }));

    await enqueueNotifications(api, "grade", contents);

    expect(await deliverPushes()).toMatchObject(
      families.map(({ parent, child }) => ({ userId: parent.id, body: child.id })),
    );
  });
});

describe("cascading deletion", () => {
  it("removes the notification and pending push of a removed guardian", async () => {
    const { parent, child, guardian } = await createTwoGuardianFamily(api);
    await enqueueArrival({ recipients: "guardians", childId: child.id });

    await api.pool.query("DELETE FROM guardians WHERE user_id = $1", [guardian.id]);

    expect(await listStoredUserIds()).toEqual([parent.id]);
    expect(await deliverPushes()).toMatchObject([{ userId: parent.id }]);
  });

  it("removes a notification with the account of its sourceUserId", async () => {
    const recipient = await createUser(api);
    const author = await createUser(api);
    await enqueueArrival({ kind: "reply", recipients: [recipient.id], sourceUserId: author.id });

    await api.pool.query("DELETE FROM users WHERE id = $1", [author.id]);

    expect(await listStoredUserIds()).toEqual([]);
  });
});
