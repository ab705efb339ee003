import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    globalSetup: "test/globalSetup.ts",
    // Each test file has its own database and dependencies, so workers can keep loaded modules.
    isolate: false,
    // Workers mostly wait for PostgreSQL, and more could exceed its default connection limit.
    maxWorkers: 3,
    restoreMocks: true,
    // On small, temporary databases, JIT compilation and waiting for the disk only cost time.
    env: { TZ: "UTC", PGOPTIONS: "-c jit=off -c synchronous_commit=off" },
    expect: { poll: { timeout: 10_000 } },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
