import { expect, it } from "vitest";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";

const api = setUpTestApi();
const EARLIER_VERSION = "2027-01-08";

const getPendingVersion = async (user) => (await api.as(user).get("/me")).body.pendingTermsVersion;
const acceptTerms = (user, termsVersion) =>
  api.as(user).put("/me/terms-acceptance").send({ termsVersion });

it("returns pendingTermsVersion to a user who accepted an earlier version", async () => {
  const user = await createUser(api, { termsVersion: EARLIER_VERSION });

  expect(await getPendingVersion(user)).toBe(TERMS_VERSION);
});

it("returns no pendingTermsVersion to a student without a mail address", async () => {
  const student = await createUser(api, { role: "student", email: null, termsVersion: null });

  expect(await getPendingVersion(student)).toBeNull();
});

it("records the version and time of an acceptance", async () => {
  const user = await createUser(api, { termsVersion: EARLIER_VERSION });

  await acceptTerms(user, TERMS_VERSION).expect(204);

  expect((await api.db.query("SELECT * FROM users")).rows).toMatchObject([
    { terms_version: TERMS_VERSION, terms_accepted_at: api.clock.now().toISOString() },
  ]);
});

it("rejects the acceptance of an earlier version", async () => {
  expect((await acceptTerms(await createUser(api), EARLIER_VERSION)).status).toBe(422);
});

it.each([
  [TERMS_VERSION, null],
  [EARLIER_VERSION, TERMS_VERSION],
  [undefined, TERMS_VERSION],
])(
  "after a sign-up with termsVersion %s, pendingTermsVersion is %s",
  async (termsVersion, expected) => {
    const email = "new@example.com";
    await api.guest.post("/auth/request-code").send({ email });
    const code = api.mailer.findLastSignInCode(email);
    const profile = { role: "parent", displayName: "김하늘", hasAcceptedTerms: true, termsVersion };

    const { body: session } = await api.guest.post("/auth/verify").send({ email, code, profile });

    expect(await getPendingVersion(session)).toBe(expected);
  },
);
