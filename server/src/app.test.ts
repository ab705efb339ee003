import { expect, it } from "vitest";
import { setUpTestApi } from "../test/testApi.ts";

const api = setUpTestApi();

it("marks an API response as JSON that must not be sniffed, stored or sent without TLS", async () => {
  const { headers } = await api.guest.get("/regions");

  expect(headers).toMatchObject({
    "content-type": "application/json; charset=utf-8",
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
    "strict-transport-security": expect.stringContaining("max-age"),
  });
});

it("gives the account deletion page a content security policy", async () => {
  const { headers } = await api.guest.get("/account-deletion");

  expect(headers["content-security-policy"]).toContain("default-src 'self'");
});
