import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./e2e/support/chromium";
import { CLOCK_OFFSET_MS } from "./e2e/support/clock";
import { API_PORT, PREVIEW_PORT } from "./e2e/support/ports";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const SERVER_START_TIMEOUT_MS = 600_000;
const SCREENSHOT_SCALE = Number(process.env.SCREENSHOT_SCALE ?? 1);

const screenshotProjects = (["light", "dark"] as const).flatMap((colorScheme) =>
  ["ko", "en"].flatMap((locale) =>
    [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].map((viewport) => ({
      name: `screenshots-${colorScheme}-${locale}-${viewport.width}`,
      testDir: "e2e/screenshots",
      use: { colorScheme, locale, viewport, deviceScaleFactor: SCREENSHOT_SCALE },
    })),
  ),
);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than the cores, because some tests wait for a countdown.
  workers: Math.min(availableParallelism() + 1, 4),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromiumPath(), args: ["--disable-gpu"] },
  },
  projects: [
    {
      name: "e2e",
      testDir: "e2e",
      testIgnore: "screenshots/**",
      use: { locale: "en", viewport: PHONE_VIEWPORT },
    },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: "node --import tsx dev/temporaryServer.ts",
      cwd: "server",
      // The first request generates the sample map, which takes seconds, so no test sends it.
      url: `http://127.0.0.1:${API_PORT}/dev/sample-map.pmtiles`,
      env: {
        PORT: String(API_PORT),
        CLOCK_OFFSET_MS: String(CLOCK_OFFSET_MS),
        LOG_LEVEL: "warn",
        RATE_LIMIT_PER_MINUTE: "100000",
      },
      stdout: "pipe",
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
    },
    {
      command: "npm run export:preview && npx sirv dev/dist --maxage 3600 --quiet --host 127.0.0.1",
      // sirv gives an inherited PORT precedence over its --port option.
      env: { PORT: String(PREVIEW_PORT) },
      port: PREVIEW_PORT,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
