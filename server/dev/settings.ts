import {
  parseSettings,
  readEnvironment,
  serverSettingsSchema,
  type ServerSettings,
} from "../src/settings.ts";

const DEV_DEFAULTS = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/hakwongil_dev",
  SECRET_KEY: "development-only-secret-key-0123456789",
  SUPPORT_EMAIL: "support@example.com",
};

export function readDevSettings(): ServerSettings {
  return parseSettings(serverSettingsSchema, { ...DEV_DEFAULTS, ...readEnvironment() });
}
