import { expect, it } from "vitest";
import { setUpTestApi } from "../test/testApi.ts";

const api = setUpTestApi();

it.each([
  ["content-type", "application/json; charset=utf-8"],
  ["x-content-type-options", "nosniff"],
  ["cache-control", "no-store"],
  ["strict-transport-security", expect.stringContaining("max-age")],
])("sets the %s header of an API response", async (headerName, expectedValue) => {
  const { headers } = await api.guest.get("/regions");

  expect(headers[headerName]).toEqual(expectedValue);
});

it("sets a content security policy on the account deletion page", async () => {
  const { headers } = await api.guest.get("/account-deletion");

  expect(headers["content-security-policy"]).toContain("default-src 'self'");
});
