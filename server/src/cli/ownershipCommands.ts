import type { Command } from "commander";
import { OperatorError } from "../errors/OperatorError.ts";
import { listAccountSummaries } from "../features/academy/accounts/queries.ts";
import {
  describeTransfer,
  transferAcademy,
} from "../features/workflows/academyTransfer/service.ts";
import { describeRevocation, revokeOwnership } from "../features/workflows/revocation/service.ts";
import { runCommand } from "./commandContext.ts";
import { parseEmail } from "./parseEmail.ts";
import { parseId } from "./parseId.ts";
import { parseReason } from "./parseReason.ts";

export function addOwnershipCommands(program: Command): void {
  program
    .command("list-accounts")
    .description("list the open and closed academy accounts whose name contains the text")
    .argument("<name>", "part of the academy's name")
    .action((name: string) =>
      runCommand(async ({ pool }) => {
        const accounts = await listAccountSummaries(pool, name);
        for (const account of accounts) console.log(account);
        console.log(`Academy accounts: ${accounts.length}`);
      }),
    );

  program
    .command("revoke-owner")
    .description("close an academy's account and remove its listing edits")
    .argument("<academyId>", "from list-accounts", parseId)
    .requiredOption("--reason <text>", "shown to the director", parseReason)
    .option("--confirm", "revoke; without it, only print what would change")
    .action((academyId: string, options: { reason: string; confirm?: boolean }) =>
      runCommand(async (context) => {
        console.log(await describeRevocation(context.pool, academyId));
        if (!options.confirm) throw new OperatorError("Nothing changed. Add --confirm to revoke.");

        await revokeOwnership(context, academyId, options.reason);
        console.log("The ownership is revoked.");
      }),
    );

  program
    .command("transfer-academy")
    .description("give an academy's account to another user, reopening it if it closed recently")
    .argument("<academyId>", "from list-accounts", parseId)
    .argument("<email>", "the new owner's sign-in address", parseEmail)
    .option("--confirm", "transfer; without it, only print what would change")
    .action((academyId: string, email: string, options: { confirm?: boolean }) =>
      runCommand(async (context) => {
        console.log(await describeTransfer(context, academyId, email));
        if (!options.confirm)
          throw new OperatorError("Nothing changed. Add --confirm to transfer.");

        await transferAcademy(context, academyId, email);
        console.log("The academy is transferred.");
      }),
    );
}
