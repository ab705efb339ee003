import { describe, expect, it, vi } from "vitest";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { dumpTables } from "../../../../test/dumpTables.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { SIGN_IN_THROTTLES } from "../../identity/signIn/limits.ts";
import { purgeExpiredCodesJob } from "../retention/purgeExpiredCodesJob.ts";

const api = setUpTestApi();

const EMAIL = "mom@example.com";
const PROFILE = { role: "parent", displayName: "김하늘", hasAcceptedTerms: true };

const postCodeRequest = (email = EMAIL) => api.guest.post("/auth/request-code").send({ email });
const verifyCode = (code, fields = {}) =>
  api.guest.post("/auth/verify").send({ email: EMAIL, code, profile: PROFILE, ...fields });
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");
const sendConcurrently = (count, send) =>
  Promise.all(Array.from({ length: count }, (_, index) => send(index)));

async function requestCode(email = EMAIL) {
  await postCodeRequest(email).expect(204);
  return api.mailer.findLastSignInCode(email.trim().toLowerCase());
}

describe("POST /auth/request-code", () => {
  it("returns the same response for a known and an unknown address", async () => {
    await createUser(api, { email: EMAIL });

    const known = await postCodeRequest(EMAIL);
    const unknown = await postCodeRequest("nobody@example.com");

    expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
  });

  it("writes the mail in the request's language", async () => {
    await postCodeRequest().set("Accept-Language", "en");

    expect(api.mailer.sentMails[0].subject).toMatch(/^Your Hakwongil sign-in code is \d{6}$/);
  });

  it("stores the address and the code only as hashes", async () => {
    await requestCode();

    const tables = await dumpTables(api.db);

    expect(JSON.stringify(tables)).not.toContain(EMAIL);
    expect(JSON.parse(tables.sign_in_codes[0]).code_hash).toMatch(/^\\x[0-9a-f]{64}$/);
  });

  it.each(["mom", "mom@example", "mom@example.com, dad@example.com"])(
    "rejects %j",
    async (email) => {
      expect((await postCodeRequest(email)).status).toBe(422);
    },
  );

  it("mails five of eight concurrent requests for one address", async () => {
    await sendConcurrently(8, () => postCodeRequest());

    expect(api.mailer.sentMails).toHaveLength(5);
  });

  it("accepts a throttled address again after 15 minutes", async () => {
    await sendConcurrently(6, () => postCodeRequest());
    api.clock.advanceTime({ minutes: 15 });

    expect((await postCodeRequest()).status).toBe(204);
  });

  it("throttles a client that uses many addresses", { timeout: 60_000 }, async () => {
    for (let index = 0; index < SIGN_IN_THROTTLES.mailsByClient.maxUseCount; index++) {
      await requestCode(`${index}@example.com`);
    }

    const response = await postCodeRequest();

    expect([response.status, response.headers["retry-after"]]).toEqual([429, "900"]);
  });

  it("reports a mail that was not sent", async () => {
    vi.spyOn(api.mailer, "send").mockRejectedValue(new Error("connection refused"));

    expect((await postCodeRequest()).body.code).toBe("mailNotSent");
  });
});

describe("POST /auth/verify", () => {
  it("creates an account from the profile", async () => {
    const { body: session } = await verifyCode(await requestCode());

    const { body: profile } = await api.as(session).get("/me");

    expect(profile).toMatchObject({ email: EMAIL, role: "parent", displayName: "김하늘" });
  });

  it("reads ' Mom@Example.com ' as the lower-case account", async () => {
    const user = await createUser(api, { email: EMAIL });
    const email = " Mom@Example.com ";

    const response = await verifyCode(await requestCode(email), { email, profile: undefined });

    expect(response.body.userId).toBe(user.id);
  });

  it("keeps the role of an existing account", async () => {
    await createUser(api, { email: EMAIL, role: "director" });

    expect((await verifyCode(await requestCode())).body.role).toBe("director");
  });

  it("returns the academy that the account owns", async () => {
    const { director, academy } = await createAcademyOwner(api, { name: "한걸음수학학원" });

    const response = await verifyCode(await requestCode(director.email), { email: director.email });

    expect(response.body.memberships).toMatchObject([
      { academy: { id: academy.id, name: "한걸음수학학원" }, role: "owner" },
    ]);
  });

  it("returns no academy for an unverified director", async () => {
    await createAcademyOwner(api);
    await createUser(api, { email: EMAIL, role: "director" });

    expect((await verifyCode(await requestCode())).body.memberships).toEqual([]);
  });

  it("keeps the code valid while a new user's profile is required", async () => {
    const code = await requestCode();

    expect((await verifyCode(code, { profile: undefined })).body.code).toBe("profileRequired");
    expect((await verifyCode(code)).status).toBe(200);
  });

  it("rejects a profile without accepted terms", async () => {
    const profile = { ...PROFILE, hasAcceptedTerms: false };

    expect((await verifyCode(await requestCode(), { profile })).status).toBe(422);
  });

  it("rejects a wrong code", async () => {
    expect((await verifyCode(getWrongCode(await requestCode()))).status).toBe(401);
  });

  it("rejects the code of another address", async () => {
    expect((await verifyCode(await requestCode("dad@example.com"))).status).toBe(401);
  });

  it.each([
    [599, 200],
    [600, 401],
  ])("for a code that is %i seconds old, returns %i", async (seconds, expectedStatus) => {
    const code = await requestCode();
    api.clock.advanceTime({ seconds });

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it("accepts one of four concurrent uses of a code", async () => {
    const code = await requestCode();

    const responses = await sendConcurrently(4, () => verifyCode(code));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 401, 401, 401]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    "answers the right code after %i wrong attempts with %i",
    async (attemptCount, expectedStatus) => {
      const code = await requestCode();
      await sendConcurrently(attemptCount, () => verifyCode(getWrongCode(code)));

      expect((await verifyCode(code)).status).toBe(expectedStatus);
    },
  );

  it("compares only five of twenty concurrent attempts", async () => {
    const wrongCode = getWrongCode(await requestCode());

    const responses = await sendConcurrently(20, () => verifyCode(wrongCode));

    expect(responses.filter(({ body }) => body.code === "invalidSignInCode")).toHaveLength(5);
  });
});

describe("POST /auth/signout", () => {
  it("ends the session", async () => {
    const client = api.as(await createUser(api));

    await client.post("/auth/signout");

    expect((await client.get("/me")).status).toBe(401);
  });

  it("removes the session's push token", async () => {
    const client = api.as(await createUser(api));
    await client.put("/me/push-token").send({ platform: "android", token: "phone" }).expect(204);

    await client.post("/auth/signout");

    expect((await dumpTables(api.db)).push_tokens).toEqual([]);
  });
});

it("purges expired codes and throttles", async () => {
  await requestCode();
  api.clock.advanceTime({ days: 1, seconds: 1 });

  await purgeExpiredCodesJob.execute({}, api);

  expect(await dumpTables(api.db)).toMatchObject({ sign_in_codes: [], throttles: [] });
});
