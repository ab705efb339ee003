import { Command } from "commander";
import { exitWithError } from "../errors/OperatorError.ts";
import { addCorrectListingCommand } from "./correctListingCommand.ts";
import { addDeleteUserCommand } from "./deleteUserCommand.ts";
import { addHistoryCommands } from "./historyCommands.ts";
import { addImportCommands } from "./importCommands.ts";
import { addListingCommands } from "./listingCommands.ts";
import { addLedgerCommand } from "./ledgerCommand.ts";
import { addMigrateCommand } from "./migrateCommand.ts";
import { addModerationCommands } from "./moderationCommands.ts";
import { addOwnershipCommands } from "./ownershipCommands.ts";
import { addSearchIndexCommand } from "./searchIndexCommand.ts";
import { addSuspensionCommands } from "./suspensionCommands.ts";
import { addVerificationCommands } from "./verificationCommands.ts";

// A reader such as `head` closes the pipe early. The command still completes its work.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") exitWithError(error);
});

const program = new Command("cli").description("Hakwongil operator commands");

addMigrateCommand(program);
addImportCommands(program);
addSearchIndexCommand(program);
addVerificationCommands(program);
addOwnershipCommands(program);
addLedgerCommand(program);
addModerationCommands(program);
addSuspensionCommands(program);
addDeleteUserCommand(program);
addListingCommands(program);
addCorrectListingCommand(program);
addHistoryCommands(program);

program.parseAsync().catch(exitWithError);
