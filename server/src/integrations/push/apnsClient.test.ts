import { generateKeyPairSync } from "node:crypto";
import { createServer } from "node:http2";
import { jwtVerify } from "jose";
import { describe, expect, it } from "vitest";
import { PUSH_MESSAGE, startPushServer } from "../../../test/pushServer.ts";
import { TestClock } from "../../../test/TestClock.ts";
import { createApnsClient } from "./apnsClient.ts";
import { PushError } from "./PushError.ts";

const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const SUCCESS = { status: 200 };

async function setUpClient({ replies = [SUCCESS], timeoutMs = 10_000 } = {}) {
  const server = await startPushServer(createServer, replies);
  const clock = new TestClock();
  const client = createApnsClient({
    origin: server.origin,
    teamId: "TEAM",
    keyId: "KEY",
    bundleId: "com.example.hakwongil",
    privateKey,
    timeoutMs,
    clock,
  });
  const sendPush = () => client.send("ab12", PUSH_MESSAGE);
  const listProviderTokens = () =>
    server.requests.map(({ headers }) => headers.authorization.replace("bearer ", ""));
  return { server, clock, sendPush, listProviderTokens };
}

describe("APNs request", () => {
  it("posts an alert to the device's path and the app's topic", async () => {
    const { server, sendPush } = await setUpClient();

    await sendPush();

    expect(server.requests[0].headers).toMatchObject({
      ":method": "POST",
      ":path": "/3/device/ab12",
      "apns-topic": "com.example.hakwongil",
      "apns-push-type": "alert",
      "apns-priority": "10",
    });
  });

  it("nests the data under the top-level key body", async () => {
    const { server, sendPush } = await setUpClient();
    const { title, body, data } = PUSH_MESSAGE;

    await sendPush();

    expect(JSON.parse(server.requests[0].body)).toEqual({
      aps: { alert: { title, body }, sound: "default" },
      body: data,
    });
  });
});

describe("APNs provider token", () => {
  it("is signed with the team's key", async () => {
    const { sendPush, listProviderTokens } = await setUpClient();

    await sendPush();

    expect(await jwtVerify(listProviderTokens()[0], publicKey)).toMatchObject({
      protectedHeader: { alg: "ES256", kid: "KEY" },
      payload: { iss: "TEAM" },
    });
  });

  it.each([
    { minutes: 20, expectedTokenCount: 1 },
    { minutes: 59, expectedTokenCount: 2 },
  ])(
    "has $expectedTokenCount values for two pushes $minutes minutes apart",
    async ({ minutes, expectedTokenCount }) => {
      const { clock, sendPush, listProviderTokens } = await setUpClient();
      await sendPush();
      clock.advanceTime({ minutes });

      await sendPush();

      expect(new Set(listProviderTokens()).size).toBe(expectedTokenCount);
    },
  );

  it("is signed again once after ExpiredProviderToken", async () => {
    const { sendPush, listProviderTokens } = await setUpClient({
      replies: [{ status: 403, body: { reason: "ExpiredProviderToken" } }],
    });

    await sendPush();

    expect(new Set(listProviderTokens()).size).toBe(2);
  });
});

describe("APNs response", () => {
  it.each([
    [410, "Unregistered", "invalidToken"],
    [410, "ExpiredToken", "invalidToken"],
    [400, "BadDeviceToken", "invalidToken"],
    [400, "DeviceTokenNotForTopic", "invalidToken"],
    [403, "InvalidProviderToken", "rejected"],
    [413, "PayloadTooLarge", "rejected"],
  ])("maps %i %s to %s", async (status, reason, expectedStatus) => {
    const { sendPush } = await setUpClient({ replies: [{ status, body: { reason } }] });

    expect(await sendPush()).toEqual({ status: expectedStatus, reason });
  });

  it("reports the timestamp of a 410 as invalidatedAt", async () => {
    const timestamp = 1_799_000_000_000;
    const { sendPush } = await setUpClient({
      replies: [{ status: 410, body: { reason: "Unregistered", timestamp } }],
    });

    expect(await sendPush()).toMatchObject({ invalidatedAt: new Date(timestamp) });
  });

  it.each([
    [429, "TooManyRequests"],
    [429, "TooManyProviderTokenUpdates"],
    [500, "InternalServerError"],
    [503, "ServiceUnavailable"],
    [503, "Shutdown"],
  ])("rejects with a PushError on %i %s", async (status, reason) => {
    const { sendPush } = await setUpClient({ replies: [{ status, body: { reason } }] });

    await expect(sendPush()).rejects.toThrow(PushError);
  });
});

describe("APNs connection", () => {
  it("is shared by concurrent and later pushes", async () => {
    const { server, sendPush } = await setUpClient();

    await Promise.all([sendPush(), sendPush()]);
    await sendPush();

    expect(server.sockets).toHaveLength(1);
  });

  it("is replaced after the server drops it", async () => {
    const { sendPush } = await setUpClient({ replies: ["disconnect", SUCCESS] });

    await expect(sendPush()).rejects.toThrow(Error);
    await expect(sendPush()).resolves.toEqual({ status: "accepted" });
  });

  it("is replaced after a timeout", async () => {
    const { server, sendPush } = await setUpClient({ replies: ["hang"], timeoutMs: 100 });

    await expect(sendPush()).rejects.toThrow("timed out after 100 ms");
    await expect(sendPush()).rejects.toThrow("timed out after 100 ms");

    await expect.poll(() => server.sockets).toHaveLength(2);
  });

  it("rejects when the connection is refused", async () => {
    const { server, sendPush } = await setUpClient();
    server.stopServer();

    await expect(sendPush()).rejects.toThrow("ECONNREFUSED");
  });
});
