import supertest from "supertest";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { createFamily } from "../../dev/factories/families.ts";
import { createUser } from "../../dev/factories/users.ts";
import { setUpTestApi } from "../../test/testApi.ts";
import { createApp } from "../app.ts";

const api = setUpTestApi();
const BEARER = { type: "bearer" };
let client;

function spyOnQueries(pool) {
  const query = vi.spyOn(pool, "query");
  onTestFinished(() => query.mockRestore());
  return query;
}

function sendAlarm(token) {
  return client.post("/me/alarm-alerts").auth(token, BEARER).send({ hasLocationAccess: false });
}

beforeEach(() => {
  client = supertest(
    createApp({ ...api, settings: { ...api.settings, RATE_LIMIT_PER_MINUTE: 1 } }),
  );
});

describe("after guests have used an address's allowance", () => {
  beforeEach(async () => {
    await client.get("/regions").expect(200);
  });

  it("rejects a guest", async () => {
    expect((await client.get("/regions")).status).toBe(429);
  });

  it.each(["/regions", "/me"])("rejects an unknown token on %s", async (path) => {
    expect((await client.get(path).auth("unknown", BEARER)).status).toBe(429);
  });

  it.each(["/account-deletion", "/unknown"])("rejects a guest on %s", async (path) => {
    expect((await client.get(path)).status).toBe(429);
  });

  it("rejects a guest before parsing the body", async () => {
    expect((await client.post("/auth/verify").type("json").send("{")).status).toBe(429);
  });

  it("serves a guest at another address", async () => {
    expect((await client.get("/regions").set("X-Forwarded-For", "203.0.113.7")).status).toBe(200);
  });

  it.each(["/regions", "/me"])("serves a session on %s", async (path) => {
    const { token } = await createUser(api);

    expect((await client.get(path).auth(token, BEARER)).status).toBe(200);
  });

  it("rejects an unknown token without a query on the route's pool", async () => {
    const query = spyOnQueries(api.pool);

    await client.get("/me").auth("unknown", BEARER).expect(429);

    expect(query).not.toHaveBeenCalled();
  });

  it("rejects an alarm with an unknown token", async () => {
    expect((await sendAlarm("unknown")).status).toBe(429);
  });

  it("accepts a student's alarm among alarms with unknown tokens", async () => {
    const { student } = await createFamily(api);
    const unknownTokens = Array.from({ length: 30 }, (_, index) => `unknown-${index}`);

    const responses = await Promise.all([...unknownTokens, student.token].map(sendAlarm));

    expect(responses.map(({ status }) => status)).toEqual([...Array(30).fill(429), 200]);
  });

  it.each(["/health", "/ready"])("serves %s", async (path) => {
    expect((await client.get(path)).status).toBe(200);
  });
});

it("counts an alarm with an unknown token against its address", async () => {
  await sendAlarm("unknown").expect(401);

  expect((await sendAlarm("another")).status).toBe(429);
});

it("looks up no token on /health", async () => {
  const query = spyOnQueries(api.pool);

  await client.get("/health").auth("unknown", BEARER).expect(200);

  expect(query).not.toHaveBeenCalled();
});

describe("after a session has used its allowance", () => {
  async function createLimitedToken() {
    const { student } = await createFamily(api);
    await client.get("/me").auth(student.token, BEARER).expect(200);
    return student.token;
  }

  it("rejects its next request", async () => {
    const token = await createLimitedToken();

    expect((await client.get("/me").auth(token, BEARER)).status).toBe(429);
  });

  it("runs no query for the rejected request", async () => {
    const token = await createLimitedToken();
    const query = spyOnQueries(api.pool);

    await client.get("/me").auth(token, BEARER).expect(429);

    expect(query).not.toHaveBeenCalled();
  });

  it("accepts its alarm", async () => {
    const token = await createLimitedToken();

    expect((await sendAlarm(token)).status).toBe(200);
  });
});
