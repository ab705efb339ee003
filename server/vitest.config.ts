import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    globalSetup: "test/globalSetup.ts",
    // Each test file has its own database and dependencies, so workers can keep loaded modules.
    isolate: false,
    // Workers mostly wait for PostgreSQL, and more could exceed its default connection limit.
    maxWorkers: 3,
    env: { TZ: "UTC" },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
