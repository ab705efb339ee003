import supertest from "supertest";
import { describe, expect, it } from "vitest";
import { setUpTestApi } from "../test/testApi.ts";
import { createApp } from "./app.ts";
import { createLogger } from "./logger.ts";

const api = setUpTestApi();

function createClient(settingOverrides) {
  return supertest(createApp({ ...api, settings: { ...api.settings, ...settingOverrides } }));
}

describe("request errors", () => {
  it("answers notFound for an unknown path", async () => {
    const response = await api.guest.get("/unknown");

    expect(response.body.code).toBe("notFound");
  });

  it("answers malformedRequest for invalid JSON", async () => {
    const response = await api.guest.post("/health").type("json").send("{");

    expect(response.body.code).toBe("malformedRequest");
  });

  it("answers bodyTooLarge past 256 KB", async () => {
    const response = await api.guest.post("/health").send({ text: "a".repeat(263_000) });

    expect(response.body.code).toBe("bodyTooLarge");
  });
});

describe("rate limit", () => {
  it("answers 429 with Retry-After past the limit", async () => {
    const client = createClient({ RATE_LIMIT_PER_MINUTE: 1 });
    await client.get("/health");

    const response = await client.get("/health");

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  it.each([
    { proxyCount: 0, expectedStatus: 429 },
    { proxyCount: 1, expectedStatus: 200 },
  ])(
    "answers $expectedStatus to a second X-Forwarded-For address behind $proxyCount proxies",
    async ({ proxyCount, expectedStatus }) => {
      const client = createClient({ RATE_LIMIT_PER_MINUTE: 1, TRUSTED_PROXY_COUNT: proxyCount });
      await client.get("/health").set("X-Forwarded-For", "127.0.0.2");

      const response = await client.get("/health").set("X-Forwarded-For", "127.0.0.3");

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe("HTTP caching", () => {
  it("forbids storing a guest's search by distance", async () => {
    const response = await api.guest.get("/academies?sort=distance&lat=37.5&lng=127.06");

    expect(response.headers["cache-control"]).toBe("no-store");
  });
});

describe("request log", () => {
  it("names the operation without the query string or the token", async () => {
    const lines = [];
    const logger = createLogger("info", { write: (line) => lines.push(line) });

    await supertest(createApp({ ...api, logger }))
      .get("/health?lat=secret")
      .auth("secret", { type: "bearer" });

    expect(lines.join()).toContain("getHealth");
    expect(lines.join()).not.toContain("secret");
  });
});
