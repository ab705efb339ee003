import supertest from "supertest";
import { describe, expect, it } from "vitest";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApp } from "../../../app.ts";
import { createPool } from "../../../db/pool.ts";

const api = setUpTestApi();

async function createAppWithoutDatabase() {
  const pool = createPool({
    databaseUrl: api.settings.DATABASE_URL,
    onConnectionError: console.error,
  });
  await pool.end();
  return createApp({ ...api, pool });
}

describe("GET /health", () => {
  it("returns 200 without the database", async () => {
    const response = await supertest(await createAppWithoutDatabase()).get("/health");

    expect(response.status).toBe(200);
  });
});

describe("GET /ready", () => {
  it("returns 200 when PostgreSQL is reachable", async () => {
    const response = await api.guest.get("/ready");

    expect(response.status).toBe(200);
  });

  it("returns 503 without the database", async () => {
    const response = await supertest(await createAppWithoutDatabase()).get("/ready");

    expect(response.status).toBe(503);
  });
});
