import cors from "cors";
import express from "express";
import pretty from "pino-pretty";
import { createApp } from "../src/app.ts";
import { createCoreDependencies } from "../src/createCoreDependencies.ts";
import { migrateAndIndex } from "../src/migrateAndIndex.ts";
import { exitWithError } from "../src/errors/OperatorError.ts";
import { createLogger } from "../src/logger.ts";
import { startServer } from "../src/startServer.ts";
import { ACCESS_VERSION_HEADER } from "../src/http/authenticate.ts";
import { createStandIns } from "./createStandIns.ts";
import { createDatabaseIfMissing } from "./databases.ts";
import { createDevRouter } from "./devRoutes.ts";
import { loadSampleData } from "./sampleData/loadSampleData.ts";
import { readDevSettings } from "./settings.ts";
import { acceptPush } from "./standIns/acceptPush.ts";

async function main(): Promise<void> {
  const settings = readDevSettings();
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await migrateAndIndex(settings.DATABASE_URL);

  const logger = createLogger(
    settings.LOG_LEVEL,
    pretty({ singleLine: true, ignore: "pid,hostname" }),
  );
  const clock = { now: () => new Date(Date.now() + settings.CLOCK_OFFSET_MS) };
  const dependencies = { ...createCoreDependencies(settings, logger), ...createStandIns(), clock };
  dependencies.mailer.onSend = ({ to, subject }) => logger.info(`mail to ${to}: ${subject}`);
  dependencies.pushSender.onSend = (push) => acceptPush(dependencies.pool, push);
  await loadSampleData(dependencies);

  const app = express()
    // The browser preview is served from another origin; phones need no CORS headers.
    .use(cors({ exposedHeaders: [ACCESS_VERSION_HEADER, "Retry-After"], maxAge: 600 }))
    .use("/dev", createDevRouter({ ...dependencies, db: dependencies.pool }))
    .use(createApp(dependencies));
  await startServer(app, dependencies);
  // `npm run dev` starts Expo when it receives the port.
  process.send?.(settings.PORT);
}

main().catch(exitWithError);
