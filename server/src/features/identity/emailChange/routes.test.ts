import { beforeEach, describe, expect, it } from "vitest";
import { createUser } from "../../../../dev/factories/users.ts";
import { findWrongCode } from "../../../../test/mailCodes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();
const CURRENT_EMAIL = "old@example.com";
const NEW_EMAIL = "new@example.com";
let client;

beforeEach(async () => {
  client = api.as(await createUser(api, { email: CURRENT_EMAIL }));
});

const postCodeRequest = (newEmail = NEW_EMAIL) => client.post("/me/email/codes").send({ newEmail });
const putChange = (change) => client.put("/me/email").send(change);
const getEmail = async () => (await client.get("/me")).body.email;

async function requestChange() {
  await postCodeRequest().expect(204);
  return {
    newEmail: NEW_EMAIL,
    currentEmailCode: api.mailer.findLastSignInCode(CURRENT_EMAIL),
    newEmailCode: api.mailer.findLastSignInCode(NEW_EMAIL),
  };
}

describe("POST /me/email/codes", () => {
  it("names the new address in the mail to the current one", async () => {
    await requestChange();

    expect(api.mailer.sentMails.find(({ to }) => to === CURRENT_EMAIL).text).toContain(NEW_EMAIL);
  });

  it("does not reveal that the new address has an account", async () => {
    await createUser(api, { email: NEW_EMAIL });

    expect((await postCodeRequest()).status).toBe(204);
  });

  it("rejects the current address", async () => {
    expect((await postCodeRequest(CURRENT_EMAIL)).body.code).toBe("emailInUse");
  });

  it("rejects a user's eleventh request in a day", async () => {
    for (let index = 0; index < 10; index++) await postCodeRequest(`${index}@example.com`);

    expect((await postCodeRequest()).status).toBe(429);
  });
});

describe("PUT /me/email", () => {
  it("changes the address", async () => {
    await putChange(await requestChange());

    expect(await getEmail()).toBe(NEW_EMAIL);
  });

  describe.each(["currentEmailCode", "newEmailCode"])("with a wrong %s", (field) => {
    const putWrongChange = (change) => putChange({ ...change, [field]: findWrongCode(api) });

    it("keeps the address", async () => {
      await putWrongChange(await requestChange());

      expect(await getEmail()).toBe(CURRENT_EMAIL);
    });

    it("reports only that field", async () => {
      const response = await putWrongChange(await requestChange());

      expect(Object.keys(response.body.fields)).toEqual([field]);
    });

    it.each([
      [4, 204],
      [5, 422],
    ])("for the right codes after %i attempts, returns %i", async (count, expectedStatus) => {
      const change = await requestChange();
      for (let index = 0; index < count; index++) await putWrongChange(change);

      expect((await putChange(change)).status).toBe(expectedStatus);
    });
  });

  it("rejects the codes for a third address", async () => {
    const change = { ...(await requestChange()), newEmail: "third@example.com" };

    expect((await putChange(change)).status).toBe(422);
  });

  it("rejects the address of another account", async () => {
    await createUser(api, { email: NEW_EMAIL });

    expect((await putChange(await requestChange())).body.code).toBe("emailInUse");
  });

  it("accepts a retry of an applied change", async () => {
    const change = await requestChange();
    await putChange(change);

    expect((await putChange(change)).status).toBe(204);
  });
});

it("rejects an email change code at sign-in", async () => {
  const { currentEmailCode: code } = await requestChange();

  const response = await api.guest.post("/auth/verify").send({ email: CURRENT_EMAIL, code });

  expect(response.status).toBe(401);
});
