import { test as baseTest, expect } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import * as en from "../../src/locales/en";
import * as ko from "../../src/locales/ko";
import { AppDriver } from "./AppDriver";
import { ServerDriver } from "./ServerDriver";

interface Fixtures {
  app: AppDriver;
  server: ServerDriver;
  /** The app's text in the project's language, for tests that run in both languages. */
  t: TFunction;
  /** Writes screenshots/<variant>/<name>.png, after loading has ended unless `isLoading` is set. */
  captureScreen: (name: string, options?: { isLoading?: boolean }) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  async app({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },

  server: new ServerDriver(),

  async t({ locale }, provide) {
    const translate = await createInstance().init({
      lng: locale,
      resources: { ko: { translation: { ...ko } }, en: { translation: { ...en } } },
      interpolation: { escapeValue: false },
    });
    await provide(translate);
  },

  async captureScreen({ page }, provide, { project }) {
    const outputDirectory = project.name.replace("screenshots-", "screenshots/");
    await provide(async (name, { isLoading } = {}) => {
      if (!isLoading) await expect(page.getByRole("progressbar")).toHaveCount(0);
      await page.screenshot({ path: `${outputDirectory}/${name}.png`, animations: "disabled" });
    });
  },
});

export { expect };
