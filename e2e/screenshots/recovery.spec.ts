import { SESSION_STORAGE_KEY } from "../../dev/storageKeys";
import { expect, test } from "../support/fixtures";
import { API_PORT } from "../support/ports";

test("recovery screen", async ({ page, t, captureScreen }) => {
  await page.addInitScript((failingKey) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === failingKey) throw new Error("token storage is unavailable");
      return getItem.call(this, key);
    };
  }, SESSION_STORAGE_KEY);

  await page.goto(`/?apiPort=${API_PORT}`);

  await expect(page.getByText(t("common.recoveryTitle"))).toBeVisible();
  await captureScreen("app-recovery");
});
