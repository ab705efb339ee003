import { expect, test } from "../support/fixtures";
import { createTwoGuardianFamily, signInOnAnotherPhone } from "../support/guardians";

test("signed-in phones", async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser("parent");
  await server.callApi(user, "setDeviceName", { body: { deviceName: "Galaxy S25" } });
  await app.launch({ user });
  await app.openScreen("SignedInPhones");
  await expect(page.getByText(t("signedInPhones.emptyTitle"))).toBeVisible();
  await captureScreen("access-phones-only-this");

  await signInOnAnotherPhone(server, user, "하늘이네 거실에 있는 Galaxy Tab S10 Ultra");
  await signInOnAnotherPhone(server, user, "iPhone 16");
  await app.restart();
  await app.openScreen("SignedInPhones");
  await expect(page.getByText("iPhone 16")).toBeVisible();
  await captureScreen("access-phones");
  await app.pressButton(t("signedInPhones.signOutLabel", { name: "iPhone 16" }));
  await captureScreen("access-phones-sign-out");

  await app.launch({ user, simulation: { isOffline: true } });
  await app.openScreen("SignedInPhones");
  await expect(page.getByText(t("common.offlineTitle")).last()).toBeVisible();
  await captureScreen("access-phones-offline");
});

test("a signed-out child, for an invited guardian", async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  const { guardian, student, child } = await createTwoGuardianFamily(server);
  await server.callApi(student, "signOut", {});
  await app.launch({ user: guardian });
  await app.openScreen("ChildDetail", { childId: child.id });
  await page.getByText(t("family.child.primaryGuardianOnly")).scrollIntoViewIfNeeded();
  await captureScreen("access-child-signed-out");
});
