import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { createTwoGuardianFamily, signInOnAnotherPhone } from "./support/guardians";

const pollStorageText = (page: Page) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage)));

test("a removed guardian's phone erases the child at its next launch", async ({
  app,
  page,
  server,
}) => {
  const { parent, guardian, child } = await createTwoGuardianFamily(server);
  await app.launch({ user: guardian });
  await app.openScreen("ChildDetail", { childId: child.id });
  await pollStorageText(page).toContain(child.id);

  await server.callApi(parent, "removeGuardian", {
    path: { childId: child.id, guardianId: guardian.id },
  });
  await app.restart();

  await pollStorageText(page).not.toContain(child.id);
});

test("a replaced student phone erases the guardians' numbers", async ({ app, page, server }) => {
  const { parent, student, child } = await server.createFamily();
  await server.callApi(parent, "updateProfile", { body: { phone: "01000004321" } });
  await app.launch({ user: student });
  await pollStorageText(page).toContain("01000004321");

  const { code } = await server.callApi(parent, "issuePairingCode", {
    path: { childId: child.id },
  });
  await server.callApi(null, "signInWithPairingCode", { body: { code } });
  await app.restart();

  await pollStorageText(page).not.toContain("01000004321");
});

test("a tab shows current data when the user returns to it", async ({ app, page, server, t }) => {
  const { parent, student, child } = await server.createFamily();
  await app.launch({ user: student });
  await expect(page.getByText(child.name).first()).toBeVisible();
  await page.getByRole("tab", { name: t("tabs.Search") }).click();

  await server.callApi(parent, "updateChild", {
    path: { childId: child.id },
    body: { name: "Seojun" },
  });
  await page.getByRole("tab", { name: t("tabs.MyFamily") }).click();

  await expect(page.getByText("Seojun").first()).toBeVisible();
});

test("a parent signs a lost phone out", async ({ app, page, server, t }) => {
  const user = await server.createUser("parent");
  const lostPhone = await signInOnAnotherPhone(server, user, "iPhone 16");
  await app.launch({ user });
  await app.openScreen("MyInfo");

  await app.pressButton(t("signedInPhones.title"));
  await app.pressButton("Sign out iPhone 16");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByText(t("signedInPhones.emptyTitle"))).toBeVisible();
  await expect(server.callApi(lostPhone, "getProfile", {})).rejects.toMatchObject({ status: 401 });
});
