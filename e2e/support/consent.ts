import type { Page } from "@playwright/test";
import { expect } from "./fixtures";
import type { TestUser } from "./ServerDriver";
import type { SignInFixtures } from "./signIn";

/** Completes the first step of the open consent sheet, and returns the code from the mail. */
export async function requestConsentCode({ app, server, t }: SignInFixtures, guardian: TestUser) {
  await app.page.getByRole("checkbox").click();
  await app.pressButton(t("consent.guardian.sendMail"));
  await expect(app.page.getByLabel(t("consent.guardian.code"))).toBeVisible();
  const { email } = await server.callApi(guardian, "getProfile", {});
  return (await server.getDevRoute<{ code: string }>("/sign-in-code", { email })).code;
}

export async function submitConsentCode({ app, t }: SignInFixtures, code: string) {
  await app.page.getByLabel(t("consent.guardian.code")).fill(code);
  await app.pressButton(t("consent.guardian.confirm"));
}

/** Restarts the app as if it were below MIN_APP_VERSION, which the shared server cannot set. */
export async function restartOutdatedApp(page: Page) {
  const refusal = { code: "appUpdateRequired", detail: "", message: "" };
  await page.route("**/{me/notifications/unread-count,kiosk/session}", (route) =>
    route.fulfill({ status: 429, json: refusal }),
  );
  await page.route("**/store-links", (route) =>
    route.fulfill({ json: { appStoreUrl: null, playStoreUrl: "https://store.example.com" } }),
  );
  await page.reload();
}
