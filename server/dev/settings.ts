import { z } from "zod";
import { parseSettings, readEnvironment, serverSettingsSchema } from "../src/settings.ts";

const DEV_DEFAULTS = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/hakwongil_dev",
  SECRET_KEY: "development-only-secret-key-0123456789",
  SUPPORT_EMAIL: "support@example.com",
};

const devSettingsSchema = serverSettingsSchema.extend({
  /** The end-to-end tests set it, so that every run starts at the same date and time. */
  CLOCK_OFFSET_MS: z.coerce.number().default(0),
});

export function readDevSettings() {
  return parseSettings(devSettingsSchema, { ...DEV_DEFAULTS, ...readEnvironment() });
}
