import type { Command } from "commander";
import { OperatorError } from "../errors/OperatorError.ts";
import {
  deleteAccountByEmail,
  describeAccountDeletion,
} from "../features/workflows/account/operatorService.ts";
import { readKeySettings, runCommand } from "./commandContext.ts";
import { parseEmail } from "./parseEmail.ts";

export function addDeleteUserCommand(program: Command): void {
  program
    .command("delete-user")
    .description("delete an account at its user's request (needs SECRET_KEY)")
    .argument("<email>", "the user's sign-in address", parseEmail)
    .option("--delete-posts", "delete their posts instead of anonymizing them")
    .option("--confirm", "delete; without it, only print what would change")
    .action((email: string, options: { deletePosts?: boolean; confirm?: boolean }) =>
      runCommand(async (context) => {
        console.log(await describeAccountDeletion(context.pool, email));
        if (!options.confirm) throw new OperatorError("Nothing changed. Add --confirm to delete.");

        await deleteAccountByEmail({ ...context, settings: readKeySettings() }, email, {
          posts: options.deletePosts ? "delete" : "anonymize",
        });
        console.log("The account is deleted.");
      }),
    );
}
