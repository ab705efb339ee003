import { describe, expect, it } from "vitest";
import { createNotification } from "../../../dev/factories/notifications.ts";
import { createUser } from "../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const api = setUpTestApi();

async function listNotifications(user, query = {}) {
  return (await api.as(user).get("/me/notifications").query(query).expect(200)).body;
}

async function createRecipient(notificationCount) {
  const user = await createUser(api);
  for (let index = 0; index < notificationCount; index++) await createNotification(api, user.id);
  const { items } = await listNotifications(user);
  return { user, notificationIds: items.map((item) => item.id) };
}

async function listReadStates(user) {
  return (await listNotifications(user)).items.map((item) => item.isRead);
}

function markRead(user, body) {
  return api.as(user).post("/me/notifications/read").send(body).expect(204);
}

function updateSetting(user, topic, isEnabled) {
  return api.as(user).put(`/me/notification-settings/${topic}`).send({ isEnabled });
}

describe("GET /me/notifications", () => {
  it("lists the newest notification first", async () => {
    const user = await createUser(api);
    await createNotification(api, user.id, "notice");
    api.clock.advanceTime({ minutes: 1 });
    await createNotification(api, user.id, "grade");

    const { items } = await listNotifications(user);

    expect(items.map((item) => item.kind)).toEqual(["grade", "notice"]);
  });

  it("pages through notifications of the same instant without a gap or a repeat", async () => {
    const { user, notificationIds } = await createRecipient(12);

    const firstPage = await listNotifications(user, { limit: 6 });
    const secondPage = await listNotifications(user, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map((item) => item.id)).toEqual(
      notificationIds,
    );
  });

  it("omits another user's notifications", async () => {
    await createRecipient(1);

    expect((await listNotifications(await createUser(api))).items).toEqual([]);
  });
});

describe("POST /me/notifications/read", () => {
  it("marks one notification", async () => {
    const { user, notificationIds } = await createRecipient(3);

    await markRead(user, { notificationId: notificationIds[1] });

    expect(await listReadStates(user)).toEqual([false, true, false]);
  });

  it("marks earlier notifications but no later one with includesEarlier", async () => {
    const { user, notificationIds } = await createRecipient(3);

    await markRead(user, { notificationId: notificationIds[1], includesEarlier: true });

    expect(await listReadStates(user)).toEqual([false, true, true]);
  });

  it("marks an earlier notification with a higher id with includesEarlier", async () => {
    const { user, notificationIds } = await createRecipient(1);
    api.clock.advanceTime({ minutes: -1 });
    await createNotification(api, user.id);

    await markRead(user, { notificationId: notificationIds[0], includesEarlier: true });

    expect(await listReadStates(user)).toEqual([true, true]);
  });

  it("leaves another user's notification unread", async () => {
    const { user, notificationIds } = await createRecipient(1);

    await markRead(await createUser(api), { notificationId: notificationIds[0] });

    expect(await listReadStates(user)).toEqual([false]);
  });

  it("lowers unreadCount", async () => {
    const { user, notificationIds } = await createRecipient(3);
    await markRead(user, { notificationId: notificationIds[0] });

    const response = await api.as(user).get("/me/notifications/unread-count");

    expect(response.body).toEqual({ unreadCount: 2 });
  });
});

describe("notification settings", () => {
  it("lists the topics of the user's role with their stored state", async () => {
    const student = await createUser(api, { role: "student" });
    await updateSetting(student, "notice", false);

    const response = await api.as(student).get("/me/notification-settings");

    expect(response.body.items).toEqual([
      { topic: "scheduleChange", isEnabled: true, isEditable: true },
      { topic: "locationSharing", isEnabled: true, isEditable: true },
      { topic: "notice", isEnabled: false, isEditable: true },
      { topic: "tuitionChange", isEnabled: true, isEditable: true },
      { topic: "linkChange", isEnabled: true, isEditable: false },
    ]);
  });

  it("stores a notification of a disabled topic without pushing it", async () => {
    const user = await createUser(api);
    await updateSetting(user, "attendance", false);

    await createNotification(api, user.id, "attendanceCorrection");
    await api.runJobs();

    expect((await listNotifications(user)).items).toHaveLength(1);
    expect(api.pushSender.sentPushes).toEqual([]);
  });

  it("pushes notArrived by default", async () => {
    const user = await createUser(api);

    await createNotification(api, user.id, "notArrived");
    await api.runJobs();

    expect(api.pushSender.sentPushes).toHaveLength(1);
  });

  it("rejects disabling the alarm topic", async () => {
    const response = await updateSetting(await createUser(api), "alarm", false);

    expect(response.body.code).toBe("invalidInput");
  });
});

describe("PUT /me/push-token", () => {
  it.each([
    { platform: "ios", token: "not/hex", apnsEnvironment: "sandbox" },
    { platform: "ios", token: "abcd" },
    { platform: "android", token: "a\0b" },
    { platform: "android", token: "" },
  ])("rejects %j", async (body) => {
    const response = await api
      .as(await createUser(api))
      .put("/me/push-token")
      .send(body);

    expect(response.body.code).toBe("invalidInput");
  });

  it("accepts concurrent registrations of one token", async () => {
    const users = await Promise.all([createUser(api), createUser(api), createUser(api)]);

    const responses = await Promise.all(
      users.map((user) =>
        api.as(user).put("/me/push-token").send({ platform: "android", token: "phone" }),
      ),
    );

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204]);
  });
});
