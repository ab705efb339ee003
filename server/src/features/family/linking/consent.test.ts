import { describe, expect, it } from "vitest";
import { createChild, createTwoGuardianFamily } from "../../../../dev/factories/families.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { LEGAL_TEXTS } from "../../../domain/legalTexts/legalTexts.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { MAX_ATTEMPT_COUNT } from "../../identity/signIn/limits.ts";
import { CONSENT_THROTTLES } from "./consentService.ts";
import { removeDeletedGuardian } from "./guardianService.ts";

const api = setUpTestApi();

/** `child` is paired and `sibling` is not. */
async function createUnconfirmedFamily(siblingName = "서연") {
  const family = await createTwoGuardianFamily(api);
  const sibling = await createChild(api, family.parent.id, { name: siblingName });
  await api.db.query("DELETE FROM guardian_consents");
  return { ...family, sibling };
}

const requestMail = (user, child) => api.as(user).post(`/children/${child.id}/consent-code`);
const submitCode = (user, child, code) =>
  api.as(user).put(`/children/${child.id}/consent`).send({ code });
const requestPairingCode = (user, child) => api.as(user).post(`/children/${child.id}/pairing-code`);
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

async function receiveCode(user, child) {
  await requestMail(user, child).expect(204);
  return api.mailer.findLastSignInCode(user.email);
}

async function confirmConsent(user, child) {
  const code = await receiveCode(user, child);
  await submitCode(user, child, code).expect(204);
  return code;
}

async function listUnconfirmedChildIds(user) {
  const { children } = (await api.as(user).get("/me")).body;
  return children.filter(({ needsConsent }) => needsConsent).map(({ id }) => id);
}

describe("the consent mail", () => {
  it.each(["ko", "en"])("contains the consent text in %s", async (language) => {
    const { parent, sibling } = await createUnconfirmedFamily();

    await requestMail(parent, sibling).set("Accept-Language", language);

    expect(api.mailer.sentMails[0].text).toContain(
      LEGAL_TEXTS[language].guardianConsent.location.body,
    );
  });

  it("contains the child's name as escaped text", async () => {
    const { parent, sibling } = await createUnconfirmedFamily("<b>$&");

    await requestMail(parent, sibling);

    expect(api.mailer.sentMails[0].html).toContain("&lt;b&gt;$&amp;");
  });

  it("is throttled for each guardian", async () => {
    const { parent, child } = await createUnconfirmedFamily();
    for (let index = 0; index < CONSENT_THROTTLES.mailsByUser.maxUseCount; index++) {
      await receiveCode(parent, child);
    }

    expect((await requestMail(parent, child)).status).toBe(429);
  });
});

describe("a consent code", () => {
  it("records the method and the text version", async () => {
    const { parent, child } = await createUnconfirmedFamily();

    await confirmConsent(parent, child);

    expect((await api.db.query("SELECT * FROM guardian_consents")).rows).toMatchObject([
      { user_id: parent.id, child_id: child.id, method: "mailCode", text_version: TERMS_VERSION },
    ]);
  });

  it("succeeds again on a retry", async () => {
    const { parent, child } = await createUnconfirmedFamily();
    const code = await confirmConsent(parent, child);

    expect((await submitCode(parent, child, code)).status).toBe(204);
  });

  it("is rejected when it does not match", async () => {
    const { parent, child } = await createUnconfirmedFamily();
    const wrongCode = getWrongCode(await receiveCode(parent, child));

    expect((await submitCode(parent, child, wrongCode)).body.code).toBe("invalidConsentCode");
  });

  it("expires after MAX_ATTEMPT_COUNT wrong guesses", async () => {
    const { parent, child } = await createUnconfirmedFamily();
    const code = await receiveCode(parent, child);
    for (let index = 0; index < MAX_ATTEMPT_COUNT; index++) {
      await submitCode(parent, child, getWrongCode(code));
    }

    expect((await submitCode(parent, child, code)).body.code).toBe("expiredConsentCode");
  });

  it("is rejected for a sibling", async () => {
    const { parent, child, sibling } = await createUnconfirmedFamily();

    expect((await submitCode(parent, sibling, await receiveCode(parent, child))).status).toBe(422);
  });

  it("is rejected for another guardian", async () => {
    const { parent, child, guardian } = await createUnconfirmedFamily();

    expect((await submitCode(guardian, child, await receiveCode(parent, child))).status).toBe(422);
  });

  it("is rejected during the guardian's removal", async () => {
    const { child, guardian } = await createUnconfirmedFamily();
    const code = await receiveCode(guardian, child);

    const response = await runDuringTransaction(
      api,
      (context) => removeDeletedGuardian(context, child.id, guardian.id),
      () => submitCode(guardian, child, code),
    );

    expect(response.status).toBe(403);
  });
});

describe("a pairing code", () => {
  it("is issued repeatedly after one confirmation", async () => {
    const { parent, child } = await createUnconfirmedFamily();
    await confirmConsent(parent, child);
    await requestPairingCode(parent, child).expect(200);

    expect((await requestPairingCode(parent, child)).status).toBe(200);
  });

  it("requires the issuer's own confirmation", async () => {
    const { parent, child, guardian } = await createUnconfirmedFamily();
    await confirmConsent(parent, child);

    expect((await requestPairingCode(guardian, child)).body.code).toBe("guardianConsentRequired");
  });

  it("requires a new confirmation after unpairing", async () => {
    const { parent, child } = await createTwoGuardianFamily(api);

    await api.as(parent).delete(`/children/${child.id}/student`).expect(204);

    expect((await requestPairingCode(parent, child)).body.code).toBe("guardianConsentRequired");
  });
});

describe("needsConsent", () => {
  it("is true only for a paired child", async () => {
    const { parent, child } = await createUnconfirmedFamily();

    expect(await listUnconfirmedChildIds(parent)).toEqual([child.id]);
  });

  it("is false for every guardian after one confirms", async () => {
    const { parent, child, guardian } = await createUnconfirmedFamily();

    await confirmConsent(parent, child);

    expect(await listUnconfirmedChildIds(guardian)).toEqual([]);
  });
});
