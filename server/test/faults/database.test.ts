import supertest from "supertest";
import { describe, expect, it, onTestFinished } from "vitest";
import { createApp } from "../../src/app.ts";
import { createPool } from "../../src/db/pool.ts";
import { allowAnyone } from "../../src/http/access.ts";
import { defineRoute } from "../../src/http/defineRoute.ts";
import { setUpTestApi } from "../testApi.ts";
import { startDatabaseProxy } from "./databaseProxy.ts";

const api = setUpTestApi();

const RETRYABLE_RESPONSE = { status: 503, headers: { "retry-after": "5" } };
const SHORT_TIMEOUT_MS = 200;

async function createProxiedPool(options = {}) {
  const proxy = await startDatabaseProxy(api.settings.DATABASE_URL);
  const pool = createPool({ databaseUrl: proxy.databaseUrl, onConnectionError() {}, ...options });
  onTestFinished(() => pool.end());
  return { pool, proxy };
}

/** Sends a request whose handler runs `write` in the route's transaction. */
function sendWrite(pool, write = (db) => db.query("SELECT 1")) {
  const route = defineRoute({
    operationId: "write",
    summary: "Run a write",
    method: "post",
    path: "/write",
    access: allowAnyone,
    handle: (_input, { db }) => write(db),
  });
  return supertest(createApp({ ...api, pool }, [route])).post("/write");
}

describe("a transient database error", () => {
  it("returns 503 for a refused connection", async () => {
    const { pool, proxy } = await createProxiedPool();
    proxy.stopServer();

    expect(await sendWrite(pool)).toMatchObject(RETRYABLE_RESPONSE);
  });

  it("returns 503 for a connection that closes inside a transaction", async () => {
    const { pool, proxy } = await createProxiedPool();

    const response = await sendWrite(pool, (db) => {
      proxy.stopServer();
      return db.query("SELECT 1");
    });

    expect(response).toMatchObject(RETRYABLE_RESPONSE);
  });

  it("returns 503 for a connection that stops responding", async () => {
    const { pool, proxy } = await createProxiedPool({ statementTimeoutMs: SHORT_TIMEOUT_MS });

    const response = await sendWrite(pool, (db) => {
      proxy.stopForwarding();
      return db.query("SELECT 1");
    });

    expect(response).toMatchObject(RETRYABLE_RESPONSE);
  });

  it("returns 503 for a statement timeout", async () => {
    const { pool } = await createProxiedPool({ statementTimeoutMs: SHORT_TIMEOUT_MS });

    const response = await sendWrite(pool, (db) => db.query("SELECT pg_sleep(20)"));

    expect(response).toMatchObject(RETRYABLE_RESPONSE);
  });

  it("returns 503 for an exhausted pool", async () => {
    const { pool } = await createProxiedPool({ size: 1 });
    const onlyClient = await pool.connect();
    onTestFinished(() => onlyClient.release());
    pool.options.connectionTimeoutMillis = SHORT_TIMEOUT_MS;

    expect(await sendWrite(pool)).toMatchObject(RETRYABLE_RESPONSE);
  });

  it("returns 503 for one of two writes in a deadlock", async () => {
    const { pool } = await createProxiedPool();
    let lockCount = 0;
    const createLockingWrite = (firstKey, secondKey) => async (db) => {
      await db.query("SELECT pg_advisory_xact_lock($1)", [firstKey]);
      lockCount += 1;
      await expect.poll(() => lockCount, { timeout: 10_000 }).toBe(2);
      await db.query("SELECT pg_advisory_xact_lock($1)", [secondKey]);
    };

    const responses = await Promise.all([
      sendWrite(pool, createLockingWrite(1, 2)),
      sendWrite(pool, createLockingWrite(2, 1)),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 503]);
  });
});

it("returns 500 for an SQL error that a retry would repeat", async () => {
  const response = await sendWrite(api.pool, (db) => db.query("SELECT 1 / 0"));

  expect(response.status).toBe(500);
});

it.each(["statement_timeout", "lock_timeout", "idle_in_transaction_session_timeout"])(
  "sets %s on the API's connections",
  async (settingName) => {
    const { rows } = await api.pool.query("SELECT current_setting($1) AS value", [settingName]);

    expect(rows[0].value).not.toBe("0");
  },
);
