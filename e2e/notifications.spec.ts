import { expect, test } from "./support/fixtures";
import { sendNotification } from "./support/pushes";

const VERIFICATION_RESULT = {
  kind: "verificationResult",
  title: "Verification complete",
  body: "You can now edit your listing.",
} as const;

test("a tapped push opens its screen from a cold start", async ({ app, page, server }) => {
  const user = await server.createUser("director");
  const tappedNotification = await sendNotification(server, user, VERIFICATION_RESULT);

  await app.launch({ user, simulation: { tappedNotification } });

  await expect(page.getByRole("tab", { name: "My Academy", selected: true })).toBeVisible();
});

test("a received push appears in the open list", async ({ app, page, server }) => {
  const user = await server.createUser("director");
  await app.launch({ user });
  await app.openScreen("Notifications");
  await expect(page.getByText("No notifications yet")).toBeVisible();

  const receivedNotification = await sendNotification(server, user, VERIFICATION_RESULT);
  await app.simulateDevice({ receivedNotification });

  await expect(page.getByText(VERIFICATION_RESULT.body)).toBeVisible();
});

test("signing out clears the notification center", async ({ app, page, server }) => {
  const user = await server.createUser("director");
  await app.launch({ user });
  await app.openScreen("MyInfo");

  await app.pressButton("Sign out");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();

  await expect.poll(() => app.getSystemCalls()).toContainEqual({ name: "dismissNotifications" });
});

test("a switch is saved on the server", async ({ app, page, server }) => {
  const user = await server.createUser("parent");
  await app.launch({ user });
  await app.openScreen("NotificationSettings");

  await page.getByRole("switch", { name: "Not arrived" }).click();

  await expect
    .poll(async () => (await server.callApi(user, "listNotificationSettings", {})).items)
    .toContainEqual({ topic: "notArrived", isEnabled: false, isEditable: true });
});
