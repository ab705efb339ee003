import { expect, test } from "../support/fixtures";

test("recovery screen", async ({ app, page, t, captureScreen }) => {
  await app.launch();
  // A card with no fields causes a render error.
  await page.route(
    (url) => url.pathname === "/academies",
    async (route) => route.fulfill({ response: await route.fetch(), json: { items: [{}] } }),
  );

  await app.pressButton(t("search.start.nearby"));

  await expect(page.getByText(t("common.recoveryTitle"))).toBeVisible();
  await captureScreen("app-recovery");
});
