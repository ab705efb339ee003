import { z } from "zod";
import { createApp } from "./app.ts";
import { createCoreDependencies } from "./createCoreDependencies.ts";
import { migrateDatabase } from "./db/migrate.ts";
import type { Dependencies } from "./dependencies.ts";
import { exitWithError } from "./errors/OperatorError.ts";
import { DevicePushSender } from "./features/notifications/DevicePushSender.ts";
import { createSmtpMailer, smtpSettingsSchema } from "./integrations/mail/smtpMailer.ts";
import { createLogger } from "./logger.ts";
import { parseSettings, readEnvironment, serverSettingsSchema } from "./settings.ts";
import { startServer } from "./startServer.ts";

const productionSettingsSchema = z.object({
  ...serverSettingsSchema.shape,
  ...smtpSettingsSchema.shape,
});

async function main(): Promise<void> {
  const settings = parseSettings(productionSettingsSchema, readEnvironment());
  await migrateDatabase(settings.DATABASE_URL);

  const core = createCoreDependencies(settings, createLogger(settings.LOG_LEVEL));
  const dependencies: Dependencies = {
    ...core,
    mailer: createSmtpMailer(settings),
    pushSender: new DevicePushSender(core, {}),
  };
  await startServer(createApp(dependencies), dependencies);
}

main().catch(exitWithError);
