import { SESSION_STORAGE_KEY } from "../../dev/storageKeys";
import { expect, test } from "../support/fixtures";

test("recovery screen", async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await page.addInitScript((failingKey) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === failingKey) throw new Error("token storage is unavailable");
      return getItem.call(this, key);
    };
  }, SESSION_STORAGE_KEY);

  await page.reload();

  await expect(page.getByText(t("common.recoveryTitle"))).toBeVisible();
  await captureScreen("app-recovery");
});
