import escapeHtml from "escape-html";
import { describe, expect, it } from "vitest";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { LEGAL_TEXTS } from "../../../domain/legalTexts/legalTexts.ts";

const api = setUpTestApi();

it("returns SUPPORT_EMAIL as the support contact", async () => {
  const response = await api.guest.get("/support-contact");

  expect(response.body).toEqual({ email: api.settings.SUPPORT_EMAIL });
});

it("links to SUPPORT_EMAIL from the account deletion page", async () => {
  const response = await api.guest.get("/account-deletion").expect("Content-Type", /html/);

  expect(response.text).toContain(`href="mailto:${api.settings.SUPPORT_EMAIL}"`);
});

describe.each([
  ["/privacy-policy", "privacy"],
  ["/terms", "terms"],
  ["/terms", "location"],
])("%s", (path, documentId) => {
  it.each(["ko", "en"])(`contains every section of ${documentId} in %s`, async (language) => {
    const response = await api.guest.get(path).expect("Content-Type", /html/);

    for (const { body } of Object.values(LEGAL_TEXTS[language][documentId].sections)) {
      for (const line of body.split("\n")) expect(response.text).toContain(escapeHtml(line));
    }
  });
});

it.each(["/privacy-policy", "/terms"])("names SUPPORT_EMAIL on %s", async (path) => {
  expect((await api.guest.get(path)).text).toContain(api.settings.SUPPORT_EMAIL);
});
