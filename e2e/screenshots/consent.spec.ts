import { requestConsentCode, restartOutdatedApp, submitConsentCode } from "../support/consent";
import { expect, test } from "../support/fixtures";
import { setUpKiosk } from "../support/kiosk";
import { API_PORT } from "../support/ports";

test("changed terms and an earlier pairing", async ({ app, page, server, t, captureScreen }) => {
  const fixtures = { app, server, t };
  const { parent } = await server.createFamily();
  await app.launch({ user: parent });
  await server.postDevRoute("/earlier-consents", { userId: parent.id });
  await page.reload();
  await expect(page.getByText(t("consent.terms.title"))).toBeVisible();
  await captureScreen("consent-terms");
  await app.pressButton(t("consent.terms.decline"));
  await expect(page.getByText(t("consent.terms.declineMessage"))).toBeVisible();
  await captureScreen("consent-terms-decline");

  await page.reload();
  await page.getByRole("checkbox").first().click();
  await page.getByRole("checkbox").last().click();
  await app.pressButton(t("consent.terms.accept"));
  await page.getByRole("tab", { name: t("tabs.MyFamily") }).click();
  const pendingRow = page.getByText(t("consent.guardian.pendingCaption"));
  await expect(pendingRow).toBeVisible();
  await captureScreen("consent-pending");
  await pendingRow.click();
  await expect(page.getByRole("checkbox")).toBeVisible();
  await captureScreen("consent-form");

  const code = await requestConsentCode(fixtures, parent);
  const refusal = page.waitForResponse((response) => response.status() === 422);
  await submitConsentCode(fixtures, code === "000000" ? "000001" : "000000");
  await refusal;
  await captureScreen("consent-code-refused");
  await submitConsentCode(fixtures, code);
  await expect(pendingRow).toHaveCount(0);
});

test("a required update", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: (await server.createFamily()).student });
  await restartOutdatedApp(page);
  await expect(page.getByRole("button", { name: t("appUpdate.openStore") })).toBeVisible();
  await captureScreen("app-update");
});

test("a kiosk's required update", async ({ app, page, server, t, captureScreen }) => {
  await setUpKiosk({ app, server, t });
  await restartOutdatedApp(page);
  await expect(page.getByRole("button", { name: t("appUpdate.openStore") })).toBeVisible();
  await captureScreen("app-update-kiosk");
});

test("support and the public pages", async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await app.openTab("More");
  await app.pressButton(t("support.title"));
  await expect(page.getByText(t("support.write"))).toBeVisible();
  await captureScreen("support");

  for (const name of ["privacy-policy", "terms"]) {
    await page.goto(`http://127.0.0.1:${API_PORT}/${name}`);
    await captureScreen(`page-${name}`);
  }
});
