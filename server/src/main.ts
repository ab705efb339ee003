import { createApp } from "./app.ts";
import { createCoreDependencies } from "./createCoreDependencies.ts";
import { migrateAndIndex } from "./migrateAndIndex.ts";
import type { Dependencies } from "./dependencies.ts";
import { exitWithError } from "./errors/OperatorError.ts";
import { DevicePushSender } from "./features/notifications/DevicePushSender.ts";
import { createTaxServiceClient } from "./integrations/businessRegistry/taxServiceClient.ts";
import { createSmtpMailer } from "./integrations/mail/smtpMailer.ts";
import { createPushClients } from "./integrations/push/createPushClients.ts";
import { createLogger } from "./logger.ts";
import { productionSettingsSchema } from "./productionSettings.ts";
import { parseSettings, readEnvironment } from "./settings.ts";
import { startServer } from "./startServer.ts";

async function main(): Promise<void> {
  const environment = readEnvironment();
  const settings = parseSettings(productionSettingsSchema, environment);
  await migrateAndIndex(settings.DATABASE_URL);

  const core = createCoreDependencies(settings, createLogger(settings.LOG_LEVEL));
  const pushClients = createPushClients(environment, core.clock);
  core.logger.info({ services: Object.keys(pushClients) }, "configured push services");
  const dependencies: Dependencies = {
    ...core,
    mailer: createSmtpMailer(settings),
    businessRegistry: createTaxServiceClient(settings),
    pushSender: new DevicePushSender(core, pushClients),
  };
  await startServer(createApp(dependencies), dependencies);
}

main().catch(exitWithError);
