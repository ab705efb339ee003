import { Command } from "commander";
import { exitWithError } from "../errors/OperatorError.ts";
import { addImportCommands } from "./importCommands.ts";
import { addMigrateCommand } from "./migrateCommand.ts";
import { addModerationCommands } from "./moderationCommands.ts";
import { addNotificationCommands } from "./notificationCommands.ts";
import { addSearchIndexCommand } from "./searchIndexCommand.ts";
import { addVerificationCommands } from "./verificationCommands.ts";

const program = new Command("cli").description("Hakwongil operator commands");

addMigrateCommand(program);
addImportCommands(program);
addSearchIndexCommand(program);
addVerificationCommands(program);
addModerationCommands(program);
addNotificationCommands(program);

program.parseAsync().catch(exitWithError);
