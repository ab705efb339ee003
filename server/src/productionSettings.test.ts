import { expect, it } from "vitest";
import { productionSettingsSchema } from "./productionSettings.ts";
import { parseSettings } from "./settings.ts";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/hakwongil",
  SECRET_KEY: "0".repeat(32),
  SUPPORT_EMAIL: "support@example.com",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "no-reply@example.com",
};

it("requires TRUSTED_PROXY_COUNT", () => {
  expect(() => parseSettings(productionSettingsSchema, ENVIRONMENT)).toThrow(
    "TRUSTED_PROXY_COUNT: is required",
  );
});

it("accepts an explicit TRUSTED_PROXY_COUNT of 0", () => {
  const environment = { ...ENVIRONMENT, TRUSTED_PROXY_COUNT: "0" };

  expect(parseSettings(productionSettingsSchema, environment).TRUSTED_PROXY_COUNT).toBe(0);
});
