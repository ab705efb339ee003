import { beforeEach, describe, expect, it, vi } from "vitest";
import { createNotification } from "../../../dev/factories/notifications.ts";
import { createUser } from "../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../test/testApi.ts";
import { PushError } from "../../integrations/push/PushError.ts";
import { createSession, SESSION_LIFETIME_DAYS } from "../identity/sessions/service.ts";
import { DevicePushSender } from "./DevicePushSender.ts";
import { enqueueNotification } from "./enqueueNotification.ts";
import { listFailedPushes } from "./failedPushQueries.ts";

const api = setUpTestApi();
const ACCEPTED = { status: "accepted" };
const fcm = { send: vi.fn() };
const apnsSandbox = { send: vi.fn() };

beforeEach(() => {
  fcm.send.mockReset().mockResolvedValue(ACCEPTED);
  apnsSandbox.send.mockReset().mockResolvedValue(ACCEPTED);
  Object.assign(api, { pushSender: new DevicePushSender(api, { fcm, apnsSandbox }) });
});

function registerToken(user, token, overrides = {}) {
  return api
    .as(user)
    .put("/me/push-token")
    .send({ platform: "android", token, ...overrides })
    .expect(204);
}

async function createUserWithDevice(token = "phone", overrides = {}) {
  const user = await createUser(api);
  await registerToken(user, token, overrides);
  return user;
}

async function notifyUser(user) {
  await createNotification(api, user.id);
  await api.runJobs();
}

function listSentTokens() {
  return fcm.send.mock.calls.map(([token]) => token).sort();
}

/** Runs each retry without waiting, and returns the delays that they were scheduled with. */
async function runRetries() {
  const { rows } = await api.pool.query(`
    SELECT extract(epoch FROM run_at - created_at) AS delay,
      graphile_worker.reschedule_jobs(ARRAY[id], run_at := now())
    FROM graphile_worker.jobs`);
  if (rows.length === 0) return [];
  await api.runJobs();
  return [...rows.map((row) => row.delay), ...(await runRetries())];
}

describe("retries", () => {
  it("retries a failed push three times over 20 minutes", async () => {
    fcm.send.mockRejectedValue(new PushError("HTTP 503"));

    await notifyUser(await createUserWithDevice());

    expect(await runRetries()).toEqual([10, 300, 900]);
    expect(fcm.send).toHaveBeenCalledTimes(4);
  });

  it("waits for a Retry-After that exceeds the backoff", async () => {
    fcm.send.mockRejectedValueOnce(new PushError("HTTP 429", "60"));

    await notifyUser(await createUserWithDevice());

    expect(await runRetries()).toEqual([60]);
  });

  it("repeats no device that accepted the push", async () => {
    const user = await createUserWithDevice("phone");
    await registerToken({ token: await createSession(api, user.id) }, "tablet");
    fcm.send.mockImplementation((token) =>
      token === "phone" ? Promise.resolve(ACCEPTED) : Promise.reject(new PushError("HTTP 503")),
    );
    await notifyUser(user);
    fcm.send.mockResolvedValue(ACCEPTED);

    await runRetries();

    expect(listSentTokens()).toEqual(["phone", "tablet", "tablet"]);
  });

  it("does not retry a rejected push", async () => {
    fcm.send.mockResolvedValue({ status: "rejected", reason: "SENDER_ID_MISMATCH" });

    await notifyUser(await createUserWithDevice());

    expect(await runRetries()).toEqual([]);
  });

  it("does not retry a device whose service is not configured", async () => {
    await notifyUser(
      await createUserWithDevice("ab12", { platform: "ios", apnsEnvironment: "production" }),
    );

    expect(await runRetries()).toEqual([]);
  });
});

describe("listFailedPushes", () => {
  it("returns a push that failed on its last retry", async () => {
    const user = await createUserWithDevice();
    fcm.send.mockRejectedValue(new PushError("HTTP 503"));
    await notifyUser(user);

    await runRetries();

    expect(await listFailedPushes(api.db, api.clock.now())).toMatchObject([
      { userId: user.id, kind: "attendance", reason: "PushError: HTTP 503" },
    ]);
  });

  it("returns a push that the service rejected", async () => {
    fcm.send.mockResolvedValue({ status: "rejected", reason: "SENDER_ID_MISMATCH" });

    await notifyUser(await createUserWithDevice());

    expect(await listFailedPushes(api.db, api.clock.now())).toMatchObject([
      { reason: "SENDER_ID_MISMATCH" },
    ]);
  });

  it("omits a push that succeeded on a retry", async () => {
    fcm.send.mockRejectedValueOnce(new PushError("HTTP 503"));
    await notifyUser(await createUserWithDevice());

    await runRetries();

    expect(await listFailedPushes(api.db, api.clock.now())).toEqual([]);
  });
});

describe("push tokens", () => {
  it("sends an iOS token to its APNs environment", async () => {
    await notifyUser(
      await createUserWithDevice("ab12", { platform: "ios", apnsEnvironment: "sandbox" }),
    );

    expect(apnsSandbox.send).toHaveBeenCalledWith("ab12", expect.anything());
  });

  it("removes an invalid token", async () => {
    const user = await createUserWithDevice();
    fcm.send.mockResolvedValue({ status: "invalidToken", reason: "UNREGISTERED" });
    await notifyUser(user);

    await notifyUser(user);

    expect(fcm.send).toHaveBeenCalledTimes(1);
  });

  it("keeps a token that was registered after invalidatedAt", async () => {
    const invalidatedAt = api.clock.now();
    api.clock.advanceTime({ minutes: 1 });
    const user = await createUserWithDevice();
    fcm.send.mockResolvedValueOnce({
      status: "invalidToken",
      reason: "Unregistered",
      invalidatedAt,
    });
    await notifyUser(user);

    await notifyUser(user);

    expect(fcm.send).toHaveBeenCalledTimes(2);
  });

  it("replaces a session's token on rotation", async () => {
    const user = await createUserWithDevice("old");
    await registerToken(user, "new");

    await notifyUser(user);

    expect(listSentTokens()).toEqual(["new"]);
  });

  it("stops an account's pushes when another account registers the same token", async () => {
    const previousUser = await createUserWithDevice("phone");
    await createUserWithDevice("phone");

    await notifyUser(previousUser);

    expect(listSentTokens()).toEqual([]);
  });

  it("sends nothing to an expired session", async () => {
    const user = await createUserWithDevice();
    api.clock.advanceTime({ days: SESSION_LIFETIME_DAYS });

    await notifyUser(user);

    expect(listSentTokens()).toEqual([]);
  });
});

describe("payload", () => {
  it("truncates long text to fit 4,096 bytes", async () => {
    const user = await createUserWithDevice();
    const text = { ko: "😀".repeat(2000), en: "" };

    await enqueueNotification(api, {
      kind: "notice",
      recipients: [user.id],
      title: text,
      body: text,
    });
    await api.runJobs();

    expect(Buffer.byteLength(JSON.stringify(fcm.send.mock.lastCall[1]))).toBeLessThan(4096);
  });
});
