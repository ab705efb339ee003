import supertest from "supertest";
import { createStandIns } from "../../dev/createStandIns.ts";
import { createApp } from "../../src/app.ts";
import { createCoreDependencies } from "../../src/createCoreDependencies.ts";
import { createLogger } from "../../src/logger.ts";
import { parseSettings, serverSettingsSchema } from "../../src/settings.ts";
import { TestClock } from "../TestClock.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

/** The key that signed the codes in 1.1.0.sql. */
const SECRET_KEY = "0".repeat(64);

/** Serves the API on the upgraded rows of 1.1.0.sql, whose first lines list the session tokens. */
export async function createUpgradedApi() {
  const database = await createReleaseDatabase("1.1.0");
  const { db } = await upgradeDatabase(database);
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: database.databaseUrl,
    SECRET_KEY,
    SUPPORT_EMAIL: "support@example.com",
  });
  const core = createCoreDependencies(settings, createLogger("silent"));
  const app = createApp({
    ...core,
    ...createStandIns(),
    pool: db,
    alarmPool: db,
    publicReadPool: db,
    clock: new TestClock(),
  });
  return { db, as: (token: string) => supertest.agent(app).auth(token, { type: "bearer" }) };
}
