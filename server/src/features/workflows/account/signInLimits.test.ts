import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { createUser } from "../../../../dev/factories/users.ts";
import { findWrongCode } from "../../../../test/mailCodes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const EMAIL = "mom@example.com";
const PROFILE = { role: "parent", displayName: "김하늘", hasAcceptedTerms: true };

/** One installation at one client address. */
function createPhone({
  address = "203.0.113.0",
  email = EMAIL,
  installationId = randomUUID(),
} = {}) {
  const postBody = (path, fields = {}) =>
    api.guest
      .post(path)
      .set({ "X-Forwarded-For": address, "Accept-Language": "en" })
      .send({ email, installationId, ...fields });
  const postCodeRequest = () => postBody("/auth/request-code");
  const verifyCode = (code) => postBody("/auth/verify", { code, profile: PROFILE });

  async function requestCode() {
    await postCodeRequest().expect(204);
    return api.mailer.findLastSignInCode(email);
  }
  const signIn = async () => verifyCode(await requestCode());
  return { postCodeRequest, requestCode, verifyCode, signIn };
}

async function repeatAction(count, action) {
  for (let index = 0; index < count; index++) await action(index);
}

/** Five wrong guesses against five live codes: the 25 that one client gets in a day. */
async function exhaustGuesses(phone) {
  await repeatAction(5, phone.requestCode);
  await repeatAction(5, () => phone.verifyCode(findWrongCode(api)).expect(401));
}

const createStranger = (index) => createPhone({ address: `203.0.113.${index}` });
const exhaustEmailGuesses = () => repeatAction(4, (index) => exhaustGuesses(createStranger(index)));

describe("a resend", () => {
  it("leaves the earlier code valid", async () => {
    const phone = createPhone();
    const firstCode = await phone.requestCode();
    await phone.requestCode();

    expect((await phone.verifyCode(firstCode)).status).toBe(200);
  });

  it("is revoked when the earlier code signs in", async () => {
    const phone = createPhone();
    const firstCode = await phone.requestCode();
    const secondCode = await phone.requestCode();
    await phone.verifyCode(firstCode);

    expect((await phone.verifyCode(secondCode)).status).toBe(401);
  });
});

describe("mail limits", () => {
  it("signs in 200 parents from one address", { timeout: 60_000 }, async () => {
    const statuses = [];

    await repeatAction(200, async (index) => {
      statuses.push((await createPhone({ email: `${index}@example.com` }).signIn()).status);
    });

    expect(statuses).toEqual(Array(200).fill(200));
  });

  it("signs in the owner after other clients requested 20 codes", async () => {
    await repeatAction(20, (index) => createStranger(index).requestCode());

    expect((await createPhone().signIn()).status).toBe(200);
  });

  it("sends a mailbox at most 60 mails a day for unknown installations", async () => {
    await repeatAction(61, (index) => createStranger(index).postCodeRequest());

    expect(api.mailer.sentMails).toHaveLength(60);
  });

  it("does not count one client's rejected requests against the mailbox", async () => {
    await repeatAction(70, createStranger(1).postCodeRequest);

    expect((await createPhone().signIn()).status).toBe(200);
  });

  it("does not count mail that was not sent", async () => {
    const phone = createPhone();
    const send = vi.spyOn(api.mailer, "send").mockRejectedValue(new Error("connection refused"));
    await repeatAction(5, phone.postCodeRequest);
    send.mockRestore();

    expect((await phone.signIn()).status).toBe(200);
  });

  it("limits +tag forms from one IPv6 /64 as one requester", async () => {
    await repeatAction(100, (index) =>
      createPhone({
        address: `2001:db8::${index}`,
        email: `mom+${index}@example.com`,
      }).postCodeRequest(),
    );

    expect(api.mailer.sentMails).toHaveLength(5);
  });

  it("states the longest wait when two limits are exceeded", async () => {
    const phone = createPhone();
    await repeatAction(5, phone.requestCode);
    api.clock.advanceTime({ minutes: 15 });
    await repeatAction(5, phone.requestCode);

    expect((await phone.postCodeRequest()).body.message).toContain("in 23 hours 45 minutes");
  });
});

describe("guess limits", () => {
  it("counts a guess once for each live code", async () => {
    const phone = createPhone();
    await exhaustGuesses(phone);
    api.clock.advanceTime({ minutes: 15 });

    expect((await phone.signIn()).status).toBe(429);
  });

  it("keeps the owner's code valid while another client uses all its guesses", async () => {
    const phone = createPhone();
    const code = await phone.requestCode();

    await exhaustGuesses(createStranger(1));

    expect((await phone.verifyCode(code)).status).toBe(200);
  });

  it("rejects a new client after 100 guesses for the address", async () => {
    await exhaustEmailGuesses();

    expect((await createStranger(9).signIn()).status).toBe(429);
  });
});

describe("an installation that has signed in before", () => {
  it("signs in after other clients used every guess", async () => {
    const phone = createPhone({ address: "198.51.100.1" });
    await phone.signIn();
    await exhaustEmailGuesses();

    expect((await phone.signIn()).status).toBe(200);
  });

  it("signs in after other clients used every mail", async () => {
    const phone = createPhone();
    await phone.signIn();
    await repeatAction(60, (index) => createStranger(index).postCodeRequest());

    expect((await phone.signIn()).status).toBe(200);
  });

  it("has no allowance of its own for another account", async () => {
    const installation = { address: "198.51.100.1", installationId: randomUUID() };
    await createPhone({ ...installation, email: "stranger@example.com" }).signIn();
    await exhaustEmailGuesses();

    expect((await createPhone(installation).signIn()).status).toBe(429);
  });
});

describe("a session that signed in without an installationId", () => {
  it.each([
    { index: 0, expectedStatus: 200 },
    { index: 1, expectedStatus: 429 },
  ])(
    "returns $expectedStatus to its reported installation $index after other clients used every guess",
    async ({ index, expectedStatus }) => {
      const client = api.as(await createUser(api, { email: EMAIL }));
      const installationIds = [randomUUID(), randomUUID()];
      for (const installationId of installationIds) {
        await client
          .put("/me/device-name")
          .send({ deviceName: "iPhone", installationId })
          .expect(204);
      }
      await exhaustEmailGuesses();

      const phone = createPhone({
        address: "198.51.100.1",
        installationId: installationIds[index],
      });

      expect((await phone.signIn()).status).toBe(expectedStatus);
    },
  );
});
