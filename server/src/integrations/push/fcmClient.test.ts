import { generateKeyPairSync } from "node:crypto";
import { createServer } from "node:http";
import { jwtVerify } from "jose";
import { describe, expect, it } from "vitest";
import { PUSH_MESSAGE, startPushServer } from "../../../test/pushServer.ts";
import { TestClock } from "../../../test/TestClock.ts";
import { createFcmClient } from "./fcmClient.ts";
import { PushError } from "./PushError.ts";

const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const SUCCESS = { status: 200, body: { name: "projects/hakwongil/messages/1" } };

function createTokenReply(accessToken) {
  return { status: 200, body: { access_token: accessToken, expires_in: 3599 } };
}

function createErrorReply(status, errorCode, field?) {
  const details = [
    { "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode },
    ...(field
      ? [{ "@type": "type.googleapis.com/google.rpc.BadRequest", fieldViolations: [{ field }] }]
      : []),
  ];
  return { status, body: { error: { code: status, details } } };
}

async function setUpClient({
  replies = [SUCCESS],
  tokenReplies = [createTokenReply("first"), createTokenReply("second")],
  timeoutMs = 10_000,
} = {}) {
  const server = await startPushServer(createServer, replies);
  const tokenServer = await startPushServer(createServer, tokenReplies);
  const clock = new TestClock();
  const client = createFcmClient({
    origin: server.origin,
    tokenUrl: tokenServer.origin,
    projectId: "hakwongil",
    clientEmail: "push@example.com",
    privateKey,
    timeoutMs,
    clock,
  });
  const sendPush = () => client.send("device", PUSH_MESSAGE);
  const listAuthorizations = () => server.requests.map(({ headers }) => headers.authorization);
  return { server, tokenServer, clock, sendPush, listAuthorizations };
}

describe("FCM request", () => {
  it("posts a data-only message in the format of expo-notifications", async () => {
    const { server, sendPush } = await setUpClient();

    await sendPush();

    expect(server.requests[0].url).toBe("/v1/projects/hakwongil/messages:send");
    expect(JSON.parse(server.requests[0].body).message).toEqual({
      token: "device",
      android: { priority: "HIGH" },
      data: {
        title: PUSH_MESSAGE.title,
        message: PUSH_MESSAGE.body,
        channelId: "attendance-v2",
        body: JSON.stringify(PUSH_MESSAGE.data),
      },
    });
  });
});

describe("FCM access token", () => {
  it("is requested with an assertion signed by the service account", async () => {
    const { tokenServer, clock, sendPush } = await setUpClient();

    await sendPush();

    const form = new URLSearchParams(tokenServer.requests[0].body);
    const { payload } = await jwtVerify(form.get("assertion"), publicKey, {
      currentDate: clock.now(),
    });
    expect(form.get("grant_type")).toBe("urn:ietf:params:oauth:grant-type:jwt-bearer");
    expect(payload).toMatchObject({
      iss: "push@example.com",
      aud: tokenServer.origin,
      scope: "https://www.googleapis.com/auth/firebase.messaging",
    });
  });

  it("is shared by concurrent and later pushes", async () => {
    const { tokenServer, sendPush } = await setUpClient();

    await Promise.all([sendPush(), sendPush()]);
    await sendPush();

    expect(tokenServer.requests).toHaveLength(1);
  });

  it("is refreshed before it expires", async () => {
    const { clock, sendPush, listAuthorizations } = await setUpClient();
    await sendPush();
    clock.advanceTime({ minutes: 59 });

    await sendPush();

    expect(listAuthorizations()).toEqual(["Bearer first", "Bearer second"]);
  });

  it("is refreshed once after a 401", async () => {
    const { sendPush, listAuthorizations } = await setUpClient({ replies: [{ status: 401 }] });

    await sendPush();

    expect(listAuthorizations()).toEqual(["Bearer first", "Bearer second"]);
  });

  it("is requested again after an outage of the token endpoint", async () => {
    const { sendPush } = await setUpClient({
      tokenReplies: [{ status: 503 }, createTokenReply("first")],
    });

    await expect(sendPush()).rejects.toThrow("HTTP 503");
    await expect(sendPush()).resolves.toEqual({ status: "accepted" });
  });
});

describe("FCM response", () => {
  it.each([
    [404, "UNREGISTERED", undefined, "invalidToken"],
    [400, "INVALID_ARGUMENT", "message.token", "invalidToken"],
    [400, "INVALID_ARGUMENT", "message.data", "rejected"],
    [403, "SENDER_ID_MISMATCH", undefined, "rejected"],
    [404, undefined, undefined, "rejected"],
  ])("maps %i %s with field %s to %s", async (status, errorCode, field, expectedStatus) => {
    const { sendPush } = await setUpClient({
      replies: [createErrorReply(status, errorCode, field)],
    });

    expect((await sendPush()).status).toBe(expectedStatus);
  });

  it.each([
    createErrorReply(429, "QUOTA_EXCEEDED"),
    createErrorReply(500, "INTERNAL"),
    createErrorReply(503, "UNAVAILABLE"),
    { status: 502, body: "<html>Bad Gateway</html>" },
  ])("rejects with a PushError on $status", async (reply) => {
    const { sendPush } = await setUpClient({ replies: [reply] });

    await expect(sendPush()).rejects.toThrow(PushError);
  });

  it("reports Retry-After", async () => {
    const { sendPush } = await setUpClient({
      replies: [{ status: 429, headers: { "retry-after": "90" } }],
    });

    await expect(sendPush()).rejects.toMatchObject({ retryAfterMs: 90_000 });
  });

  it.each([{ replies: ["hang"] }, { tokenReplies: ["hang"] }])(
    "times out with %j",
    async (options) => {
      const { sendPush } = await setUpClient({ ...options, timeoutMs: 100 });

      await expect(sendPush()).rejects.toMatchObject({ name: "TimeoutError" });
    },
  );

  it("rejects when the connection is refused", async () => {
    const { server, sendPush } = await setUpClient();
    server.stopServer();

    await expect(sendPush()).rejects.toThrow("fetch failed");
  });
});
