import { expect, test } from "../support/fixtures";
import { sendNotification } from "../support/pushes";

const LONG_NOTIFICATION = {
  kind: "tuitionChange",
  title: "대치동최상위권수학과학영재심화전문한걸음더프리미엄입시컨설팅학원 학원비 변경",
  body: "고등 수학 심화반 학원비가 9,800,000원에서 12,345,000원으로 바뀌었어요.",
} as const;

test("notification list", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("parent") });
  await app.openScreen("Notifications");
  await expect(page.getByText(t("notifications.markAllRead"))).toBeVisible();
  await captureScreen("notifications-list-loaded");

  await app.simulateDevice({ isOffline: true });
  await captureScreen("notifications-list-offline");
});

test("empty list and long text", async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser("parent");
  await app.launch({ user, simulation: { notificationPermission: "undetermined" } });
  await app.openScreen("Notifications");
  await expect(page.getByText(t("notifications.emptyTitle"))).toBeVisible();
  await captureScreen("notifications-list-empty");

  const receivedNotification = await sendNotification(server, user, LONG_NOTIFICATION);
  await app.simulateDevice({ receivedNotification });
  await expect(page.getByText(t("notifications.markAllRead"))).toBeVisible();
  await captureScreen("notifications-list-long");
});

test("loading and failure", async ({ app, server, captureLoadingAndError }) => {
  await captureLoadingAndError("notifications-list", "listNotifications", async () => {
    await app.launch({ user: await server.getSampleUser("parent") });
    await app.openScreen("Notifications");
  });
});

for (const [role, notificationPermission] of [
  ["parent", "granted"],
  ["director", "denied"],
  ["student", "granted"],
] as const) {
  test(`notification settings of a ${role}`, async ({ app, page, server, captureScreen }) => {
    await app.launch({
      user: await server.getSampleUser(role),
      simulation: { notificationPermission },
    });
    await app.openScreen("NotificationSettings");
    await expect(page.getByRole("switch").first()).toBeVisible();
    await captureScreen(`notifications-settings-${role}-${notificationPermission}`);
  });
}
