import { expect, it } from "vitest";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

it("returns SUPPORT_EMAIL as the support contact", async () => {
  const response = await api.guest.get("/support-contact");

  expect(response.body).toEqual({ email: api.settings.SUPPORT_EMAIL });
});

it("links to SUPPORT_EMAIL from the account deletion page", async () => {
  const response = await api.guest.get("/account-deletion").expect("Content-Type", /html/);

  expect(response.text).toContain(`href="mailto:${api.settings.SUPPORT_EMAIL}"`);
});
