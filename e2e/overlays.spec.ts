import { FamilyDriver } from "./support/FamilyDriver";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, server, t }) => {
  await new FamilyDriver(app, t).openDashboard(await server.createUser("parent"));
});

async function openDiscardDialog(app, t) {
  await app.pressButton(t("family.child.add"));
  await new FamilyDriver(app, t).fillField(t("family.child.name"), "Minjun");
  await app.page.getByRole("button", { name: "Close" }).click({ position: { x: 20, y: 20 } });
  await expect(app.page.getByRole("alertdialog")).toBeVisible();
}

test("a fake call rings on top of a dialog, and the form keeps its input", async ({
  app,
  page,
  t,
}) => {
  await app.pressButton("Fake call");
  await page.getByRole("radio", { name: "In 15 s" }).click();
  await app.pressButton("Ring in 15 seconds");
  await app.openTab("Home");
  await openDiscardDialog(app, t);

  await app.pressButton("Decline");

  await expect(page.getByRole("dialog").getByLabel("Name", { exact: true })).toHaveValue("Minjun");
});

test("the alarm opens on top of a dialog", async ({ app, page, t }) => {
  await openDiscardDialog(app, t);

  await app.openScreen("Alarm");

  await expect(page.getByRole("alertdialog")).toBeHidden();
  await expect(page.getByRole("dialog")).toBeHidden();
});
