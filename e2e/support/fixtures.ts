import { test as baseTest, expect, type Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import type { OperationId } from "../../src/api/types";
import * as en from "../../src/locales/en";
import * as ko from "../../src/locales/ko";
import { AppDriver } from "./AppDriver";
import { shiftBrowserClock } from "./clock";
import { ServerDriver } from "./ServerDriver";

interface Fixtures {
  app: AppDriver;
  /** Another phone, with its own storage. */
  secondApp: AppDriver;
  server: ServerDriver;
  /** The app's text in the project's language, for tests that run in both languages. */
  t: TFunction;
  /** screenshots/<variant>. */
  screenshotDirectory: string;
  /** Writes <screenshotDirectory>/<name>.png, after loading has ended unless `isLoading` is set. */
  captureScreen: (name: string, options?: { isLoading?: boolean }) => Promise<void>;
  /** Captures <name>-loading and <name>-error. `launchScreen` starts the app on the screen. */
  captureLoadingAndError: (
    name: string,
    operationId: OperationId,
    launchScreen: () => Promise<void>,
  ) => Promise<void>;
}

async function provideApp(page: Page, provide: (app: AppDriver) => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  page.on("pageerror", (error) => uncaughtErrors.push(error));
  await shiftBrowserClock(page.context());
  await provide(new AppDriver(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provideApp(page, provide),

  async secondApp({ browser }, provide) {
    const page = await browser.newPage();
    await provideApp(page, provide);
    await page.close();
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

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async screenshotDirectory({}, provide, { project }) {
    await provide(project.name.replace("screenshots-", "screenshots/"));
  },

  async captureScreen({ page, screenshotDirectory }, provide) {
    await provide(async (name, { isLoading } = {}) => {
      if (!isLoading) await expect(page.getByRole("progressbar")).toHaveCount(0);
      await page.screenshot({ path: `${screenshotDirectory}/${name}.png`, animations: "disabled" });
    });
  },

  async captureLoadingAndError({ app, page, t, captureScreen }, provide) {
    await provide(async (name, operationId, launchScreen) => {
      await app.interruptOperation(operationId, "hang");
      await launchScreen();
      await expect(page.getByRole("progressbar").last()).toBeVisible();
      await captureScreen(`${name}-loading`, { isLoading: true });

      await app.interruptOperation(operationId, "fail");
      await launchScreen();
      await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
      await captureScreen(`${name}-error`);
    });
  },
});

export { expect };
