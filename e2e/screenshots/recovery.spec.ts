import { expect, test } from "../support/fixtures";
import { API_PORT } from "../support/ports";

test("recovery screen", async ({ page, t, captureScreen }) => {
  // A card with no fields causes a render error.
  await page.route(
    (url) => url.pathname === "/academies",
    async (route) => route.fulfill({ response: await route.fetch(), json: { items: [{}] } }),
  );

  await page.goto(`/?apiPort=${API_PORT}`);

  await expect(page.getByText(t("common.recoveryTitle"))).toBeVisible();
  await captureScreen("app-recovery");
});
