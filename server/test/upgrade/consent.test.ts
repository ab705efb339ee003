import { expect, it } from "vitest";
import { TERMS_VERSION } from "../../src/domain/termsVersion.ts";
import { createUpgradedApi } from "./upgradedApi.ts";

it("requires the terms and the confirmation of a checkbox consent from a guardian of version 1.1.0", async () => {
  const api = await createUpgradedApi();

  expect((await api.as("parent").get("/me")).body).toMatchObject({
    pendingTermsVersion: TERMS_VERSION,
    children: [{ needsConsent: true }],
  });
});

it("accepts an alarm from a pairing of version 1.1.0 before its guardian confirms", async () => {
  const api = await createUpgradedApi();

  const response = await api
    .as("student")
    .post("/me/alarm-alerts")
    .send({ hasLocationAccess: false });

  expect(response.status).toBe(200);
});
